import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type Animated from 'react-native-reanimated';
import {useAnimatedRef} from 'react-native-reanimated';
import type {StepOutline, Work} from '../../../lib/Domain/entities';
import type {ScreenProps} from '../../App/routes';
import {Caption} from '../../Common/AppText';
import {FormScreen} from '../../Forms/FormScreen';
import {StepListEditor} from '../../Forms/StepListEditor';
import {areStepsValid} from '../../Forms/stepOutlines';
import {useForm} from '../../Hooks/useForm';
import {useRescheduleOffer} from '../../Hooks/useRescheduleOffer';
import {useServices} from '../../Hooks/useRuntime';
import {useWorkTint} from '../../Features/useWorkTint';
import {WorkGuard} from '../../Features/WorkGuard';

const EditSteps: FC<{work: Work}> = ({work}) => {
  const {t} = useTranslation();
  const {editSteps} = useServices();
  const offerReschedule = useRescheduleOffer();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const tint = useWorkTint(work);
  const form = useForm<{steps: StepOutline[]}>({
    initialValues: {steps: work.steps},
  });
  const {steps} = form.values;

  const saveSteps = (): void =>
    form.submit({
      isValid: areStepsValid(steps),
      save: () => editSteps(work.id, steps),
      onSaved: offerReschedule,
    });

  return (
    <FormScreen
      title={t('steps.edit')}
      form={form}
      onSave={saveSteps}
      scrollRef={scrollRef}>
      <StepListEditor
        steps={steps}
        planning={work}
        tint={tint}
        scrollRef={scrollRef}
        filterError={form.filterError}
        onChange={editedSteps => form.changeValues({steps: editedSteps})}
      />
      <Caption centered>{t('steps.editHint')}</Caption>
    </FormScreen>
  );
};

export const EditStepsScreen: FC<ScreenProps<'EditSteps'>> = ({route}) => (
  <WorkGuard workId={route.params.workId}>
    {work => <EditSteps work={work} />}
  </WorkGuard>
);
