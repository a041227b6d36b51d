import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {ja} from 'date-fns/locale/ja';
import type {TFunction} from 'i18next';
import {
  addDays,
  countDaysBetween,
  getWeekday,
  toLocalDateTime,
  type CalendarDate,
  type DateRange,
} from '../lib/Domain/dates';
import type {Deadline, Language, Work} from '../lib/Domain/entities';
import type {FieldError} from '../lib/Domain/validation';
import type {Shortfall} from '../lib/Domain/workSchedule';
import type {en} from './en';

const DATE_LOCALES = {en: enUS, ja};

type DatePattern = keyof typeof en.datePatterns;

export interface Formatters {
  formatPattern(date: CalendarDate, pattern: DatePattern): string;
  /** Adds the year when it is not the current one. */
  formatDate(
    date: CalendarDate,
    style?: 'short' | 'column' | 'weekday' | 'long',
  ): string;
  formatRange(range: DateRange): string;
  /** `weekday` 0 is Sunday. */
  formatWeekday(
    weekday: number,
    pattern: 'shortWeekday' | 'longWeekday',
  ): string;
  formatTitles(works: Work[]): string;
  formatDateTime(dateTime: Pick<Deadline, 'date' | 'time'>): string;
  /** "In 19 days", "Today" or "3 days ago". */
  formatRelativeDate(date: CalendarDate): string;
  /** Exact: "45 min", "1.5 h" or "1 h 20 min". */
  formatDuration(minutes: number): string;
  /** Rounds up to half an hour from one hour on. */
  formatEffort(minutes: number): string;
  /** "Fits", "5 h short" or "3 days short". */
  formatShortfall(shortfall: Shortfall): string;
  formatNumber(value: number): string;
  formatError(error: FieldError): string;
}

export const createFormatters = (
  t: TFunction,
  language: Language,
  today: CalendarDate,
): Formatters => {
  const formatPattern: Formatters['formatPattern'] = (date, pattern) =>
    format(toLocalDateTime(date), t(`datePatterns.${pattern}`), {
      locale: DATE_LOCALES[language],
    });

  const formatDate: Formatters['formatDate'] = (date, style = 'short') =>
    formatPattern(
      date,
      date.slice(0, 4) === today.slice(0, 4) ? style : `${style}WithYear`,
    );

  const formatNumber: Formatters['formatNumber'] = value =>
    value.toLocaleString(language);

  const formatDuration: Formatters['formatDuration'] = totalMinutes => {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0 && minutes > 0) {
      return t('units.minutes', {minutes});
    }
    return minutes % 30 === 0
      ? t('units.hours', {hours: formatNumber(totalMinutes / 60)})
      : t('units.hoursAndMinutes', {hours, minutes});
  };

  const formatEffort: Formatters['formatEffort'] = minutes =>
    formatDuration(minutes < 60 ? minutes : Math.ceil(minutes / 30) * 30);

  return {
    formatPattern,
    formatDate,
    formatNumber,
    formatDuration,
    formatEffort,

    formatWeekday: (weekday, pattern) =>
      formatPattern(addDays(today, weekday - getWeekday(today)), pattern),

    formatTitles: works =>
      works
        .map(({title}) => t('common.quoted', {title}))
        .join(t('common.listSeparator')),

    formatRange({startDate, endDate}) {
      if (startDate === endDate) {
        return formatDate(startDate);
      }
      const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
      return t('dates.range', {
        start: formatPattern(startDate, 'rangeDate'),
        end: formatPattern(
          endDate,
          isSameMonth ? 'rangeEndInMonth' : 'rangeDate',
        ),
      });
    },

    formatDateTime: ({date, time}) =>
      time === null
        ? formatDate(date)
        : t('dates.withTime', {date: formatDate(date), time}),

    formatRelativeDate(date) {
      const count = countDaysBetween(today, date);
      if (count === 0) {
        return t('dates.today');
      }
      return count > 0
        ? t('dates.inDays', {count})
        : t('dates.daysAgo', {count: -count});
    },

    formatShortfall({unit, amount}) {
      if (amount === 0) {
        return t('badges.fits');
      }
      return t('badges.short', {
        amount:
          unit === 'days'
            ? t('units.days', {count: amount})
            : formatEffort(amount),
      });
    },

    formatError(error) {
      switch (error.code) {
        case 'required':
          return t('validation.required');
        case 'tooLong':
          return t('validation.tooLong', {max: formatNumber(error.max)});
        case 'outOfRange':
          return t('validation.outOfRange', {min: error.min, max: error.max});
        default:
          return t(`validation.${error.code}`, {
            date: formatDate(error.limitDate),
          });
      }
    },
  };
};
