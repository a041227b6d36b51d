import {createFormatters} from './formatters';
import {createI18n} from './i18n';
import {buildWork} from '../test/builders';

const [english, japanese] = ['en', 'ja'].map(language =>
  createFormatters(createI18n(language).t, language, '2025-05-01'),
);

test.each([
  ['2025-06-10', 'short', 'Jun 10', '6月10日'],
  ['2025-06-10', 'weekday', 'Tue, Jun 10', '6月10日（火）'],
  ['2025-06-10', 'long', 'Tuesday, June 10', '6月10日（火）'],
  ['2026-01-05', 'short', 'Jan 5, 2026', '2026/1/5'],
  ['2026-01-05', 'column', 'Jan 5\n2026', '2026年\n1月5日'],
  ['2024-12-30', 'weekday', 'Mon, Dec 30, 2024', '2024/12/30（月）'],
])(
  'formatDate writes %s in the %s style as "%s"',
  (date, style, expectedEn, expectedJa) => {
    expect(english.formatDate(date, style)).toBe(expectedEn);
    expect(japanese.formatDate(date, style)).toBe(expectedJa);
  },
);

test.each([
  ['2025-05-09', '2025-05-09', 'May 9', '5月9日'],
  ['2025-05-06', '2025-05-12', 'May 6 – 12', '5/6〜5/12'],
  ['2025-05-23', '2025-06-05', 'May 23 – Jun 5', '5/23〜6/5'],
])(
  'formatRange writes %s to %s as "%s"',
  (startDate, endDate, expectedEn, expectedJa) => {
    expect(english.formatRange({startDate, endDate})).toBe(expectedEn);
    expect(japanese.formatRange({startDate, endDate})).toBe(expectedJa);
  },
);

test.each([
  ['2025-05-01', 'Today', '今日'],
  ['2025-05-02', 'In 1 day', 'あと1日'],
  ['2025-05-20', 'In 19 days', 'あと19日'],
  ['2025-04-30', '1 day ago', '1日前'],
  ['2025-04-28', '3 days ago', '3日前'],
])('formatRelativeDate writes %s as "%s"', (date, expectedEn, expectedJa) => {
  expect(english.formatRelativeDate(date)).toBe(expectedEn);
  expect(japanese.formatRelativeDate(date)).toBe(expectedJa);
});

test.each([
  [0, '0 h', '0時間'],
  [45, '45 min', '45分'],
  [60, '1 h', '1時間'],
  [80, '1 h 20 min', '1時間20分'],
  [90, '1.5 h', '1.5時間'],
])(
  'formatDuration writes %i minutes as "%s"',
  (minutes, expectedEn, expectedJa) => {
    expect(english.formatDuration(minutes)).toBe(expectedEn);
    expect(japanese.formatDuration(minutes)).toBe(expectedJa);
  },
);

test.each([
  [59, '59 min'],
  [60, '1 h'],
  [61, '1.5 h'],
  [91, '2 h'],
])(
  'formatEffort never understates %i minutes: "%s"',
  (minutes, expectedText) => {
    expect(english.formatEffort(minutes)).toBe(expectedText);
  },
);

test.each([
  [0, 'minutes', 'Fits', '間に合う'],
  [1, 'minutes', '1 min short', '1分不足'],
  [300, 'minutes', '5 h short', '5時間不足'],
  [1, 'days', '1 day short', '1日不足'],
  [3, 'days', '3 days short', '3日不足'],
])(
  'formatShortfall writes %i %s as "%s"',
  (amount, unit, expectedEn, expectedJa) => {
    expect(english.formatShortfall({amount, unit})).toBe(expectedEn);
    expect(japanese.formatShortfall({amount, unit})).toBe(expectedJa);
  },
);

test('formatWeekday counts from Sunday', () => {
  expect(english.formatWeekday(0, 'longWeekday')).toBe('Sunday');
  expect(japanese.formatWeekday(6, 'shortWeekday')).toBe('土');
});

test('formatDateTime adds the time only when there is one', () => {
  const date = '2025-06-10';

  expect(english.formatDateTime({date, time: null})).toBe('Jun 10');
  expect(english.formatDateTime({date, time: '09:30'})).toBe('Jun 10, 09:30');
});

test('formatTitles quotes each title in the style of the language', () => {
  const works = [buildWork({title: 'A&B'}), buildWork({title: '{{title}}'})];

  expect(english.formatTitles(works)).toBe('“A&B”, “{{title}}”');
  expect(japanese.formatTitles(works)).toBe('「A&B」「{{title}}」');
});

test.each([
  [{code: 'tooLong', max: 2000}, /2,000 characters/],
  [{code: 'outOfRange', min: 1, max: 60}, /from 1 to 60/],
  [{code: 'endBeforeStart', limitDate: '2025-05-06'}, /Pick May 6 or later/],
])('formatError names the limit in %j', (error, expectedText) => {
  expect(english.formatError(error)).toMatch(expectedText);
});
