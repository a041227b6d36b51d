import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getMonthRange,
  isDateInRange,
  type CalendarDate,
} from '../../../lib/Domain/dates';
import {SUPPORTED_DATES} from '../../../lib/Domain/limits';
import {isWorkActive} from '../../../lib/Domain/progress';
import {SectionHeader} from '../../Common/SectionHeader';
import {SegmentedControl} from '../../Common/SegmentedControl';
import {TabScreen} from '../../Common/TabScreen';
import {TextButton} from '../../Common/TextButton';
import {useFormatters} from '../../Hooks/useFormatters';
import {useStoreState, useToday} from '../../Hooks/useStoreState';
import {Agenda} from './Agenda';
import {DayOffCard} from './DayOffCard';
import {MonthCard} from './MonthCard';

const AGENDA_SCOPES = ['day', 'month'] as const;

export const CalendarScreen: FC = () => {
  const {t} = useTranslation();
  const {formatDate, formatPattern} = useFormatters();
  const today = useToday();
  const works = useStoreState(state => state.works.filter(isWorkActive));
  // Null follows today, also across midnight.
  const [pickedDate, setPickedDate] = useState<CalendarDate | null>(null);
  const [scope, setScope] = useState<(typeof AGENDA_SCOPES)[number]>('day');
  const date = pickedDate ?? today;

  const selectDate = (nextDate: CalendarDate): void => {
    if (isDateInRange(nextDate, SUPPORTED_DATES)) {
      setPickedDate(nextDate === today ? null : nextDate);
    }
  };

  const changeMonth = (monthOffset: number): void => {
    const month = getMonthRange(date, monthOffset);
    selectDate(isDateInRange(today, month) ? today : month.startDate);
  };

  return (
    <TabScreen
      title={t('tabs.Calendar')}
      titleAction={
        <TextButton
          label={t('dates.today')}
          accessibilityLabel={t('calendar.goToToday')}
          onPress={() => selectDate(today)}
        />
      }>
      <MonthCard
        works={works}
        selectedDate={date}
        onChangeMonth={changeMonth}
        onSelectDate={nextDate => {
          selectDate(nextDate);
          setScope('day');
        }}
      />
      <SectionHeader
        title={
          scope === 'day'
            ? formatDate(date, 'long')
            : formatPattern(date, 'month')
        }>
        <SegmentedControl
          label={t('calendar.agenda')}
          options={AGENDA_SCOPES.map(value => ({
            value,
            label: t(`calendar.${value}`),
          }))}
          value={scope}
          onChange={setScope}
        />
      </SectionHeader>
      <Agenda
        works={works}
        range={
          scope === 'day'
            ? {startDate: date, endDate: date}
            : getMonthRange(date)
        }
        emptyMessage={t(
          scope === 'day' ? 'calendar.emptyDay' : 'calendar.emptyMonth',
        )}
      />
      {scope === 'day' && date >= today && <DayOffCard date={date} />}
    </TabScreen>
  );
};
