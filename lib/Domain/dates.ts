import {lightFormat} from 'date-fns/lightFormat';

/** A local calendar date, `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;
/** A local time of day, `HH:MM`. */
export type TimeOfDay = string;
/** An ISO 8601 instant in UTC. */
export type Timestamp = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

const MILLISECONDS_PER_DAY = 86_400_000;
const WEEKDAY_OF_DAY_ZERO = 4;

const splitDate = (date: CalendarDate): [number, number, number] => [
  Number(date.slice(0, 4)),
  Number(date.slice(5, 7)) - 1,
  Number(date.slice(8, 10)),
];

// Arithmetic runs on UTC day numbers, where every day has 24 hours.
const toDayNumber = (date: CalendarDate): number =>
  Date.UTC(...splitDate(date)) / MILLISECONDS_PER_DAY;

const padTwoDigits = (value: number): string =>
  value < 10 ? `0${value}` : `${value}`;

const fromDayNumber = (dayNumber: number): CalendarDate => {
  const date = new Date(dayNumber * MILLISECONDS_PER_DAY);
  const month = padTwoDigits(date.getUTCMonth() + 1);
  return `${date.getUTCFullYear()}-${month}-${padTwoDigits(date.getUTCDate())}`;
};

export const isCalendarDate = (text: string): boolean =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) && fromDayNumber(toDayNumber(text)) === text;

export const addDays = (date: CalendarDate, dayCount: number): CalendarDate =>
  fromDayNumber(toDayNumber(date) + dayCount);

/** Returns a negative count when `to` precedes `from`. */
export const countDaysBetween = (
  from: CalendarDate,
  to: CalendarDate,
): number => toDayNumber(to) - toDayNumber(from);

export const countDaysInRange = ({startDate, endDate}: DateRange): number =>
  countDaysBetween(startDate, endDate) + 1;

/** Returns an empty list when `endDate` precedes `startDate`. */
export const listDates = (range: DateRange): CalendarDate[] => {
  const firstDayNumber = toDayNumber(range.startDate);
  return Array.from({length: countDaysInRange(range)}, (_, offset) =>
    fromDayNumber(firstDayNumber + offset),
  );
};

export const isDateInRange = (date: CalendarDate, range: DateRange): boolean =>
  range.startDate <= date && date <= range.endDate;

export const doRangesOverlap = (first: DateRange, second: DateRange): boolean =>
  first.startDate <= second.endDate && second.startDate <= first.endDate;

export const getEarlierDate = (
  first: CalendarDate,
  second: CalendarDate,
): CalendarDate => (first < second ? first : second);

export const getLaterDate = (
  first: CalendarDate,
  second: CalendarDate,
): CalendarDate => (first > second ? first : second);

/** Sort comparator for dates, times and timestamps. */
export const compareDates = (first: string, second: string): number =>
  Number(first > second) - Number(first < second);

/** Returns 0 for Sunday to 6 for Saturday. */
export const getWeekday = (date: CalendarDate): number =>
  (toDayNumber(date) + WEEKDAY_OF_DAY_ZERO) % 7;

/** Returns the month that is `monthOffset` months after the month of `date`. */
export const getMonthRange = (
  date: CalendarDate,
  monthOffset: number = 0,
): DateRange => {
  const [year, monthIndex] = splitDate(date);
  const getFirstDayNumber = (offset: number): number =>
    Date.UTC(year, monthIndex + offset, 1) / MILLISECONDS_PER_DAY;
  return {
    startDate: fromDayNumber(getFirstDayNumber(monthOffset)),
    endDate: fromDayNumber(getFirstDayNumber(monthOffset + 1) - 1),
  };
};

export const toMinuteOfDay = (time: TimeOfDay): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** `time` defaults to noon, which no daylight saving change skips. */
export const toLocalDateTime = (
  date: CalendarDate,
  time: TimeOfDay = '12:00',
): Date => new Date(...splitDate(date), 0, toMinuteOfDay(time));

export const toCalendarDate = (dateTime: Date): CalendarDate =>
  lightFormat(dateTime, 'yyyy-MM-dd');

export const toTimeOfDay = (dateTime: Date): TimeOfDay =>
  lightFormat(dateTime, 'HH:mm');

export const getMillisecondsUntilMidnight = (now: Date): number =>
  toLocalDateTime(addDays(toCalendarDate(now), 1), '00:00').getTime() -
  now.getTime();
