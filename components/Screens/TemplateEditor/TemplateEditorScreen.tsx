import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type Animated from 'react-native-reanimated';
import {useAnimatedRef} from 'react-native-reanimated';
import {PLANNING_MODES, type PlanningMode} from '../../../lib/Domain/entities';
import {MAX_LENGTH} from '../../../lib/Domain/limits';
import {validateStep, validateText} from '../../../lib/Domain/validation';
import {DEFAULT_PAGE_COUNT} from '../../../lib/Domain/workEditing';
import {layout} from '../../../styles/layout';
import {useColors} from '../../../styles/theme';
import type {ScreenProps} from '../../App/routes';
import {AppText, Caption} from '../../Common/AppText';
import {SegmentedControl} from '../../Common/SegmentedControl';
import {TextButton} from '../../Common/TextButton';
import {FormScreen} from '../../Forms/FormScreen';
import {NameField} from '../../Forms/NameField';
import {StepListEditor} from '../../Forms/StepListEditor';
import {areStepsValid} from '../../Forms/stepOutlines';
import {useDeleteConfirmation, useToast} from '../../Hooks/useOverlays';
import {useServices} from '../../Hooks/useRuntime';
import {useTemplateForm} from './useTemplateForm';

export const TemplateEditorScreen: FC<ScreenProps<'TemplateEditor'>> = ({
  route,
  navigation,
}) => {
  const {source} = route.params;
  const {t} = useTranslation();
  const colors = useColors();
  const services = useServices();
  const confirmDelete = useDeleteConfirmation();
  const showToast = useToast();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [selectedMode, setSelectedMode] = useState<PlanningMode>('days');
  const form = useTemplateForm(source);
  const {values, changeValues} = form;
  const nameError = validateText(values.name, MAX_LENGTH.templateName);
  // A default estimate is derived from the days, so those are corrected first.
  const planningMode = values.steps.some(step => validateStep(step).weightDays)
    ? 'days'
    : selectedMode;

  const saveTemplate = (): void =>
    form.submit({
      isValid: !nameError && areStepsValid(values.steps),
      save: () => services.saveTemplate(values),
      onSaved() {
        navigation.pop();
        showToast({message: t('toasts.templateSaved')});
      },
    });

  const deleteTemplate = (): void =>
    form.submit({
      confirmSave: () =>
        confirmDelete(t('templates.deleteTitle'), t('templates.deleteMessage')),
      save: () => services.deleteTemplate(values.id),
      errorMessage: t('errors.delete'),
    });

  const title = t(
    source.type === 'edit' ? 'templates.editTitle' : 'templates.newTitle',
  );
  return (
    <FormScreen
      title={title}
      form={form}
      onSave={saveTemplate}
      scrollRef={scrollRef}>
      <NameField
        label={t('templates.name')}
        placeholder={t('templates.namePlaceholder')}
        text={values.name}
        maxLength={MAX_LENGTH.templateName}
        error={form.filterError(nameError)}
        onChange={name => changeValues({name})}
      />
      <View style={layout.spreadRow}>
        <AppText variant="bodyBold">{t('templates.estimateIn')}</AppText>
        <SegmentedControl
          label={t('templates.estimateIn')}
          options={PLANNING_MODES.map(value => ({
            value,
            label: t(`templates.${value}`),
          }))}
          value={planningMode}
          onChange={setSelectedMode}
        />
      </View>
      {planningMode === 'hours' && (
        <Caption>
          {t('templates.hoursHint', {pageCount: DEFAULT_PAGE_COUNT})}
        </Caption>
      )}
      <StepListEditor
        steps={values.steps}
        planning={{planningMode, pageCount: DEFAULT_PAGE_COUNT}}
        tint={colors.work.teal}
        scrollRef={scrollRef}
        filterError={form.filterError}
        onChange={steps => changeValues({steps})}
      />
      {source.type === 'edit' && (
        <TextButton
          label={t('templates.delete')}
          color="danger"
          onPress={deleteTemplate}
        />
      )}
    </FormScreen>
  );
};
