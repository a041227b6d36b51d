import {
  normalizeLine,
  normalizeMultilineText,
  parseTypedDuration,
  parseTypedNumber,
} from './text';

test.each([
  ['trims full-width spaces', '\u3000夏の新刊🌻 ', '夏の新刊🌻'],
  ['joins pasted lines', 'Summer\r\n\tbook', 'Summer book'],
  ['removes NUL characters', 'Sum\0mer', 'Summer'],
])('normalizeLine %s', (_, text, expectedText) => {
  expect(normalizeLine(text)).toBe(expectedText);
});

test.each(["<b>A&B</b> {{count}} $t(x) '; --", '家族👨‍👩‍👧‍👦', 'Ｂ５\u3000ｺﾋﾟｰ本①'])(
  'normalizeLine keeps %s intact',
  text => {
    expect(normalizeLine(text)).toBe(text);
  },
);

test('normalizeMultilineText keeps inner line breaks as line feeds', () => {
  expect(normalizeMultilineText('\n表紙\r\n\r\n本文\r奥付\n')).toBe(
    '表紙\n\n本文\n奥付',
  );
});

test.each([
  ['32', 32],
  ['\u3000３２ ', 32],
  ['007', 7],
  ['１．５', 1.5],
  ['1,5', 1.5],
  ['.5', 0.5],
  ['0,125', 0.125],
  [',125', 0.125],
  ['1,200', 1200],
  ['10,000', 10000],
  ['１，２００', 1200],
])('reads the typed number %j as %d', (text, expectedNumber) => {
  expect(parseTypedNumber(text)).toBe(expectedNumber);
});

test.each(['', '.', '-1', '1e2', '0x10', '1.2.3', '3 2', '32p', 'Infinity'])(
  'reads no number in %j',
  text => {
    expect(parseTypedNumber(text)).toBeNaN();
  },
);

test.each([
  ['２', '３０', 150],
  ['1.5', '', 90],
  ['', '90', 90],
  ['0.33', '', 20],
  ['', '', 0],
  ['two', '30', NaN],
])(
  'reads %j hours and %j minutes as %d minutes',
  (hoursText, minutesText, expectedMinutes) => {
    expect(parseTypedDuration(hoursText, minutesText)).toBe(expectedMinutes);
  },
);
