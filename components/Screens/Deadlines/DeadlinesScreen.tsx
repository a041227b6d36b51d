import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {
  addDeadline,
  markTargetDeadline,
  removeDeadline,
} from '../../../lib/Domain/deadlines';
import type {Deadline, Work} from '../../../lib/Domain/entities';
import {BOUNDS} from '../../../lib/Domain/limits';
import {upsertById} from '../../../lib/Domain/lists';
import {hasErrors, validateDeadline} from '../../../lib/Domain/validation';
import type {ScreenProps} from '../../App/routes';
import {AppText, Caption} from '../../Common/AppText';
import {CardList} from '../../Common/Card';
import {ButtonRow} from '../../Common/ListRow';
import {FormScreen} from '../../Forms/FormScreen';
import {useForm} from '../../Hooks/useForm';
import {useRescheduleOffer} from '../../Hooks/useRescheduleOffer';
import {useDependencies, useServices} from '../../Hooks/useRuntime';
import {useToday} from '../../Hooks/useStoreState';
import {WorkGuard} from '../../Features/WorkGuard';
import {DeadlineCard} from './DeadlineCard';

const SUGGESTED_NAMES = ['earlyBird', 'regular', 'surcharge'] as const;

const Deadlines: FC<{work: Work}> = ({work}) => {
  const {t} = useTranslation();
  const {createId} = useDependencies();
  const {editDeadlines} = useServices();
  const offerReschedule = useRescheduleOffer();
  const today = useToday();
  const form = useForm({initialValues: {deadlines: work.deadlines}});
  const {deadlines} = form.values;
  const errors = deadlines.map(deadline =>
    validateDeadline(deadline, work, today),
  );
  const unusedNames = SUGGESTED_NAMES.map(key => t(`deadlines.${key}`)).filter(
    name => !deadlines.some(deadline => deadline.name === name),
  );

  const changeDeadlines = (nextDeadlines: Deadline[]): void =>
    form.changeValues({deadlines: nextDeadlines});
  const addNamedDeadline = (name: string): void =>
    changeDeadlines(addDeadline(deadlines, {id: createId(), name}, work));
  const saveDeadlines = (): void =>
    form.submit({
      isValid: !errors.some(hasErrors),
      save: () => editDeadlines(work.id, deadlines),
      onSaved: offerReschedule,
    });

  return (
    <FormScreen title={t('deadlines.title')} form={form} onSave={saveDeadlines}>
      <AppText color="textSecondary">{t('deadlines.intro')}</AppText>
      {deadlines.map((deadline, index) => (
        <DeadlineCard
          key={deadline.id}
          deadline={deadline}
          number={index + 1}
          nameError={form.filterError(errors[index].name)}
          dateError={errors[index].date}
          onChange={changes =>
            changeDeadlines(upsertById(deadlines, {...deadline, ...changes}))
          }
          onMarkTarget={() =>
            changeDeadlines(markTargetDeadline(deadlines, deadline.id))
          }
          onRemove={() =>
            changeDeadlines(removeDeadline(deadlines, deadline.id))
          }
        />
      ))}
      {deadlines.length < BOUNDS.deadlineCount.max ? (
        <CardList>
          {[...unusedNames, ''].map(name => (
            <ButtonRow
              key={name}
              icon="add"
              label={
                name ? t('deadlines.addNamed', {name}) : t('deadlines.addOther')
              }
              labelColor="primary"
              hasChevron={false}
              onPress={() => addNamedDeadline(name)}
            />
          ))}
        </CardList>
      ) : (
        <Caption centered>
          {t('deadlines.limit', {max: BOUNDS.deadlineCount.max})}
        </Caption>
      )}
    </FormScreen>
  );
};

export const DeadlinesScreen: FC<ScreenProps<'Deadlines'>> = ({route}) => (
  <WorkGuard workId={route.params.workId}>
    {work => <Deadlines work={work} />}
  </WorkGuard>
);
