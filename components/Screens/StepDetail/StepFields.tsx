import {useEffect, useRef, useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {
  addDays,
  countDaysBetween,
  type CalendarDate,
  type DateRange,
} from '../../../lib/Domain/dates';
import {getEstimate} from '../../../lib/Domain/effort';
import type {Step, WorkStep} from '../../../lib/Domain/entities';
import {isStepDone} from '../../../lib/Domain/progress';
import {
  validateNotBefore,
  type FieldError,
} from '../../../lib/Domain/validation';
import {CardList} from '../../Common/Card';
import {ListRow, SwitchRow} from '../../Common/ListRow';
import {Notice} from '../../Common/Notice';
import {DateRow} from '../../Forms/DateRow';
import {EstimateStepper} from '../../Forms/EstimateControls';
import {FieldErrorNotice} from '../../Forms/FieldErrorText';
import {useActionRunner} from '../../Hooks/useActionRunner';
import {useFormatters} from '../../Hooks/useFormatters';
import type {ChangeProgress} from '../../Hooks/useProgressChange';
import {useServices} from '../../Hooks/useRuntime';

interface DoneRowProps {
  step: Step;
  onChangeProgress: ChangeProgress;
}

/** Turning Done off restores the progress that this screen last showed, or steps back once. */
const DoneRow: FC<DoneRowProps> = ({step, onChangeProgress}) => {
  const {t} = useTranslation();
  const lastOpenStep = useRef<Step | null>(null);
  useEffect(() => {
    if (!isStepDone(step)) {
      lastOpenStep.current = step;
    }
  }, [step]);

  const handleChange = (isDone: boolean): void => {
    const snapshot = lastOpenStep.current;
    if (isDone) {
      onChangeProgress({type: 'finish'});
    } else {
      onChangeProgress(
        snapshot ? {type: 'restore', snapshot} : {type: 'decrease'},
      );
    }
  };

  return (
    <SwitchRow
      icon="done"
      label={t('badges.done')}
      isOn={isStepDone(step)}
      onChange={handleChange}
    />
  );
};

export const StepFields: FC<WorkStep & DoneRowProps> = ({
  work,
  step,
  onChangeProgress,
}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {setStepDates, updateEstimate} = useServices();
  const runAction = useActionRunner();
  const [dateError, setDateError] = useState<FieldError | null>(null);
  const key = {workId: work.id, stepId: step.id};
  const estimate = getEstimate(step);
  const estimateLabel = t(
    estimate.unit === 'page'
      ? 'stepDetail.timePerPage'
      : 'stepDetail.totalTime',
  );

  const saveDates = (range: DateRange): void => {
    const error = validateNotBefore(
      range.endDate,
      range.startDate,
      'endBeforeStart',
    );
    setDateError(error);
    if (!error) {
      runAction(() => setStepDates(key, range));
    }
  };

  // A start after the current end moves the whole step.
  const changeStartDate = (startDate: CalendarDate): void =>
    saveDates({
      startDate,
      endDate:
        startDate > step.endDate
          ? addDays(startDate, countDaysBetween(step.startDate, step.endDate))
          : step.endDate,
    });

  return (
    <>
      <CardList>
        <DoneRow step={step} onChangeProgress={onChangeProgress} />
        {work.planningMode === 'hours' && (
          <ListRow icon="stopwatch" label={estimateLabel}>
            <EstimateStepper
              label={estimateLabel}
              estimate={estimate}
              onChange={updateMinutes =>
                runAction(() => updateEstimate(key, updateMinutes))
              }
            />
          </ListRow>
        )}
        <DateRow
          icon="start"
          label={t('stepDetail.starts')}
          date={step.startDate}
          onChange={changeStartDate}
        />
        <DateRow
          icon="finish"
          label={t('stepDetail.ends')}
          date={step.endDate}
          onChange={endDate => saveDates({startDate: step.startDate, endDate})}
        />
      </CardList>
      <FieldErrorNotice error={dateError} />
      {step.endDate > work.submissionDate && (
        <Notice
          tone="warning"
          message={t('stepDetail.afterSubmission', {
            date: formatDate(work.submissionDate),
          })}
        />
      )}
    </>
  );
};
