import {createContext, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import type {CalendarDay} from '../../../lib/Domain/calendar';
import {
  getMonthRange,
  isDateInRange,
  type CalendarDate,
} from '../../../lib/Domain/dates';
import {isDayOff} from '../../../lib/Domain/workingHours';
import {layout} from '../../../styles/layout';
import {createThemedStyles, useColors} from '../../../styles/theme';
import {MAX_COMPACT_FONT_SCALE} from '../../../styles/tokens';
import {joinLabels} from '../../Common/accessibility';
import {AppText} from '../../Common/AppText';
import {Icon} from '../../Common/Icon';
import {Touchable} from '../../Common/Touchable';
import {useFormatters} from '../../Hooks/useFormatters';
import {useRequiredContext} from '../../Hooks/useRequiredContext';
import {useStoreState, useToday} from '../../Hooks/useStoreState';
import {MILESTONE_ICONS} from './milestoneIcons';

const MAX_MARKER_COUNT = 2;
const BAR_HEIGHT = 4;

interface Month {
  days: Map<CalendarDate, CalendarDay>;
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

export const MonthContext = createContext<Month | null>(null);

interface DayCellProps {
  date?: DateData;
}

export const DayCell: FC<DayCellProps> = ({date: dateData}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const styles = useStyles();
  const colors = useColors();
  const today = useToday();
  const workingHours = useStoreState(state => state.workingHours);
  const {days, selectedDate, onSelectDate} = useRequiredContext(
    MonthContext,
    'MonthContext',
  );
  const date = dateData?.dateString;
  const day = date && days.get(date);
  if (!day) {
    return null;
  }

  const isSelected = date === selectedDate;
  const isInMonth = isDateInRange(date, getMonthRange(selectedDate));
  const isOff = isDayOff(workingHours, date);
  const numberColor = isInMonth ? 'text' : 'textSecondary';
  const label = joinLabels(
    formatDate(date, 'long'),
    date === today ? t('dates.today') : undefined,
    day.workCount > 0 ? t('units.works', {count: day.workCount}) : undefined,
    ...day.milestones.map(({type}) => t(`calendar.${type}`)),
    isOff ? t('workingHours.dayOff') : undefined,
  );

  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      onPress={() => onSelectDate(date)}
      style={styles.cell}>
      <View
        style={[
          layout.center,
          styles.number,
          date === today && styles.todayNumber,
          isSelected && styles.selectedNumber,
        ]}>
        <AppText
          variant={isInMonth ? 'bodyBold' : 'caption'}
          color={isSelected ? 'onPrimary' : numberColor}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {Number(date.slice(-2))}
        </AppText>
      </View>
      {day.bars.map((bar, laneIndex) => (
        <View
          key={laneIndex}
          style={[
            styles.bar,
            bar && {backgroundColor: colors.work[bar.colorId]},
            bar?.isStepStart && styles.barStart,
            bar?.isStepEnd && styles.barEnd,
          ]}
        />
      ))}
      <View style={[styles.markers, styles.trailingMarkers]}>
        {day.milestones
          .slice(0, MAX_MARKER_COUNT)
          .map(({type, work}, index) => (
            <Icon
              key={index}
              name={MILESTONE_ICONS[type]}
              size={11}
              tint={colors.work[work.colorId]}
            />
          ))}
      </View>
      <View style={styles.markers}>
        {isOff && <Icon name="bed" size={11} color="textSecondary" />}
      </View>
      {day.hiddenWorkCount > 0 && (
        <AppText
          variant="badge"
          color="textSecondary"
          centered
          allowFontScaling={false}
          style={styles.hiddenCount}>
          {`+${day.hiddenWorkCount}`}
        </AppText>
      )}
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  // Seven cells must fit the narrowest phone, so the minimum width is lifted.
  cell: {alignSelf: 'stretch', minWidth: 0, gap: 2, paddingVertical: 1},
  number: {
    alignSelf: 'center',
    width: 31,
    height: 31,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  todayNumber: {borderColor: colors.primary},
  selectedNumber: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  bar: {height: BAR_HEIGHT},
  barStart: {
    marginLeft: 3,
    borderTopLeftRadius: BAR_HEIGHT / 2,
    borderBottomLeftRadius: BAR_HEIGHT / 2,
  },
  barEnd: {
    marginRight: 3,
    borderTopRightRadius: BAR_HEIGHT / 2,
    borderBottomRightRadius: BAR_HEIGHT / 2,
  },
  markers: {position: 'absolute', top: 1},
  trailingMarkers: {right: 0},
  hiddenCount: {fontSize: 10, lineHeight: 12},
}));
