import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {CalendarDate} from '../../lib/Domain/dates';
import type {IconName} from '../Common/icons';
import {ButtonRow} from '../Common/ListRow';
import {useFormatters} from '../Hooks/useFormatters';
import {useDatePicker} from '../Hooks/usePicker';
import {useToday} from '../Hooks/useStoreState';
import {ClearableRow} from './ClearableRow';

interface DateRowProps {
  icon: IconName;
  label: string;
  caption?: string;
  date: CalendarDate | null;
  /** Where the picker opens while `date` is null; the default is today. */
  suggestedDate?: CalendarDate | null;
  minimumDate?: CalendarDate;
  hasError?: boolean;
  onChange: (date: CalendarDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
}

export const DateRow: FC<DateRowProps> = ({
  date,
  suggestedDate,
  minimumDate,
  hasError = false,
  onChange,
  onClear,
  ...text
}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const today = useToday();
  const openDatePicker = useDatePicker();

  const describeDate = (): string => {
    if (date === null) {
      return t(onClear ? 'common.notSet' : 'common.chooseDate');
    }
    return date === today ? t('dates.today') : formatDate(date, 'weekday');
  };

  const handleClear = date === null ? undefined : onClear;
  return (
    <ClearableRow label={text.label} onClear={handleClear}>
      <ButtonRow
        {...text}
        value={describeDate()}
        valueColor={hasError ? 'danger' : 'primary'}
        hasChevron={!handleClear}
        onPress={() =>
          openDatePicker(
            text.label,
            {date: date ?? suggestedDate ?? today, minimumDate},
            onChange,
          )
        }
      />
    </ClearableRow>
  );
};
