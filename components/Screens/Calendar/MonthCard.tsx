import {useMemo, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {layOutCalendarDays} from '../../../lib/Domain/calendar';
import {
  addDays,
  getMonthRange,
  type CalendarDate,
} from '../../../lib/Domain/dates';
import type {Work} from '../../../lib/Domain/entities';
import {layout} from '../../../styles/layout';
import {MAX_COMPACT_FONT_SCALE, spacing} from '../../../styles/tokens';
import {AppText, Caption} from '../../Common/AppText';
import {Card} from '../../Common/Card';
import {IconButton} from '../../Common/IconButton';
import {useFormatters} from '../../Hooks/useFormatters';
import {DayCell, MonthContext} from './DayCell';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const SWIPE_DISTANCE = 24;
/** The grid shows at most this many days of each neighbouring month. */
const MAX_EXTRA_DAYS = 6;

// The library fixes its theme and locale at mount. It gets a theme without
// colours and no header, so all that it draws comes from DayCell.
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};
const EmptyHeader: FC = () => null;

interface MonthCardProps {
  works: Work[];
  /** Its month is the visible one. */
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
  onChangeMonth: (monthOffset: number) => void;
}

export const MonthCard: FC<MonthCardProps> = ({
  works,
  selectedDate,
  onSelectDate,
  onChangeMonth,
}) => {
  const {t} = useTranslation();
  const {formatPattern, formatWeekday} = useFormatters();
  const {startDate, endDate} = getMonthRange(selectedDate);
  const days = useMemo(
    () =>
      layOutCalendarDays(works, {
        startDate: addDays(startDate, -MAX_EXTRA_DAYS),
        endDate: addDays(endDate, MAX_EXTRA_DAYS),
      }),
    [works, startDate, endDate],
  );
  const swipeGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    failOffsetY: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    onDeactivate: ({translationX}) => onChangeMonth(translationX < 0 ? 1 : -1),
  });

  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <IconButton
          icon="back"
          iconSize={16}
          label={t('calendar.previousMonth')}
          onPress={() => onChangeMonth(-1)}
        />
        <AppText
          variant="headline"
          role="heading"
          aria-live="polite"
          centered
          style={layout.fill}>
          {formatPattern(selectedDate, 'month')}
        </AppText>
        <IconButton
          icon="forward"
          iconSize={16}
          label={t('calendar.nextMonth')}
          onPress={() => onChangeMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAYS.map(weekday => (
          <Caption
            key={weekday}
            centered
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={layout.fill}>
            {formatWeekday(weekday, 'shortWeekday')}
          </Caption>
        ))}
      </View>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false}>
          <MonthContext value={{days, selectedDate, onSelectDate}}>
            <Calendar
              key={startDate}
              current={startDate}
              theme={CALENDAR_THEME}
              customHeader={EmptyHeader}
              dayComponent={DayCell}
              style={styles.grid}
            />
          </MonthContext>
        </View>
      </GestureDetector>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  weekdays: {flexDirection: 'row', paddingBottom: spacing.xs},
  grid: {paddingLeft: 0, paddingRight: 0},
});
