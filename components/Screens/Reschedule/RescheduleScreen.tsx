import {useMemo, useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Work} from '../../../lib/Domain/entities';
import {
  applyRescheduleOption,
  listDisplacedWorks,
  listRescheduleOptions,
  type RescheduleOption,
} from '../../../lib/Domain/rescheduleOptions';
import {hasErrors, validateWorkDates} from '../../../lib/Domain/validation';
import {
  calculateShortfall,
  canReschedule,
} from '../../../lib/Domain/workSchedule';
import type {RescheduleUndoState} from '../../../lib/Services/rescheduleService';
import type {ScreenProps} from '../../App/routes';
import {Button} from '../../Common/Button';
import {CardList} from '../../Common/Card';
import {FormHeader} from '../../Common/Header';
import {Notice} from '../../Common/Notice';
import {Screen} from '../../Common/Screen';
import {DueDateFields} from '../../Forms/DueDateFields';
import {FieldErrorNotice} from '../../Forms/FieldErrorText';
import {useActionRunner} from '../../Hooks/useActionRunner';
import {useAppNavigation} from '../../Hooks/useAppNavigation';
import {useForm} from '../../Hooks/useForm';
import {useToast} from '../../Hooks/useOverlays';
import {useDatePicker} from '../../Hooks/usePicker';
import {useServices} from '../../Hooks/useRuntime';
import {usePlanningContext} from '../../Hooks/useStoreState';
import {SchedulePreview} from '../../Features/SchedulePreview';
import {DeletedRecordScreen, WorkGuard} from '../../Features/WorkGuard';
import {OptionRow} from './OptionRow';
import {RescheduleIntro} from './RescheduleIntro';

type DateOption = Extract<RescheduleOption, {type: 'pickDate'}>;

const Reschedule: FC<{work: Work}> = ({work}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {rescheduleWork, undoReschedule} = useServices();
  const runAction = useActionRunner();
  const showToast = useToast();
  const openDatePicker = useDatePicker();
  const context = usePlanningContext();
  const {today} = context;
  const choices = useMemo(
    () =>
      listRescheduleOptions(work, context).map(option => ({
        option,
        ...applyRescheduleOption(work, option, context),
      })),
    [work, context],
  );
  // An index past the listed options selects the picked date.
  const [selectedIndex, setSelectedIndex] = useState(0);
  const form = useForm<{dateOption: DateOption | null}>({
    initialValues: {dateOption: null},
  });
  const {dateOption} = form.values;
  const dateErrors = validateWorkDates({...work, ...dateOption}, today, work);
  const isDateUsable =
    dateOption && dateOption.submissionDate >= today && !hasErrors(dateErrors);
  const dateChoice = isDateUsable
    ? {option: dateOption, ...applyRescheduleOption(work, dateOption, context)}
    : null;
  const isDateSelected = selectedIndex >= choices.length && dateOption !== null;
  const choice = choices.at(selectedIndex) ?? dateChoice;
  const currentShortfall = calculateShortfall(work, context);

  const selectDateOption = (option: DateOption): void => {
    form.changeValues({dateOption: option});
    setSelectedIndex(choices.length);
  };

  const pickDate = (): void =>
    openDatePicker(
      t('workForm.submissionDate'),
      {date: work.submissionDate, minimumDate: today},
      submissionDate =>
        selectDateOption({
          type: 'pickDate',
          submissionDate,
          eventDate: work.eventDate,
        }),
    );

  const closeWithUndo = (undoState: RescheduleUndoState): void => {
    navigation.pop();
    showToast({
      message: t('toasts.rescheduled'),
      action: {
        label: t('common.undo'),
        onPress: () => runAction(() => undoReschedule(undoState)),
      },
    });
  };

  return (
    <Screen
      header={
        <FormHeader title={t('reschedule.action')} onCancel={form.cancel} />
      }
      footer={
        <Button
          label={t('reschedule.save')}
          disabled={!choice}
          isBusy={form.isSaving}
          onPress={() =>
            choice &&
            form.submit({
              save: () => rescheduleWork(work.id, choice.option),
              onSaved: closeWithUndo,
            })
          }
        />
      }>
      <RescheduleIntro work={work} shortfall={currentShortfall} />
      <CardList>
        {choices.map(({option, shortfall}, index) => (
          <OptionRow
            key={index}
            option={option}
            shortfall={shortfall}
            currentShortfall={currentShortfall}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
        <OptionRow
          option={dateOption}
          shortfall={dateChoice?.shortfall}
          currentShortfall={currentShortfall}
          isSelected={isDateSelected}
          onPress={dateOption ? () => selectDateOption(dateOption) : pickDate}
        />
      </CardList>
      {isDateSelected && (
        <>
          <DueDateFields
            dates={dateOption}
            errors={dateErrors}
            onChange={changes => selectDateOption({...dateOption, ...changes})}
          />
          <FieldErrorNotice error={dateErrors.startDate} />
        </>
      )}
      {choice &&
        listDisplacedWorks(choice, context).map(({id, title}) => (
          <Notice
            key={id}
            tone="warning"
            message={t('reschedule.displaces', {title})}
          />
        ))}
      {choice && <SchedulePreview work={choice.work} previousWork={work} />}
    </Screen>
  );
};

export const RescheduleScreen: FC<ScreenProps<'Reschedule'>> = ({route}) => (
  <WorkGuard workId={route.params.workId}>
    {work =>
      canReschedule(work) ? <Reschedule work={work} /> : <DeletedRecordScreen />
    }
  </WorkGuard>
);
