import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Work} from '../../lib/Domain/entities';
import type {WorkDateErrors, WorkDates} from '../../lib/Domain/validation';
import {CardList} from '../Common/Card';
import {useFormatters} from '../Hooks/useFormatters';
import {useToday} from '../Hooks/useStoreState';
import {DateRow} from './DateRow';
import {FieldErrorNotice} from './FieldErrorText';

interface DueDateFieldsProps {
  dates: Omit<WorkDates, 'startDate'>;
  errors: WorkDateErrors;
  onChange: (
    changes: Partial<Pick<Work, 'submissionDate' | 'eventDate'>>,
  ) => void;
}

export const DueDateFields: FC<DueDateFieldsProps> = ({
  dates: {submissionDate, eventDate},
  errors,
  onChange,
}) => {
  const {t} = useTranslation();
  const {formatRelativeDate} = useFormatters();
  const today = useToday();
  return (
    <>
      <CardList>
        <DateRow
          icon="submission"
          label={t('workForm.submissionDate')}
          caption={
            submissionDate
              ? formatRelativeDate(submissionDate)
              : t('workForm.required')
          }
          date={submissionDate}
          minimumDate={today}
          hasError={errors.submissionDate !== null}
          onChange={date => onChange({submissionDate: date})}
        />
        <DateRow
          icon="event"
          label={t('workForm.eventDate')}
          caption={t('workForm.optional')}
          date={eventDate}
          suggestedDate={submissionDate}
          hasError={errors.eventDate !== null}
          onChange={date => onChange({eventDate: date})}
          onClear={() => onChange({eventDate: null})}
        />
      </CardList>
      <FieldErrorNotice error={errors.submissionDate ?? errors.eventDate} />
    </>
  );
};
