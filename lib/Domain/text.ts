import {countGraphemes} from 'unicode-segmenter/grapheme';

// SQLite bindings end a string at its first NUL character.
const removeNulCharacters = (text: string): string => text.replaceAll('\0', '');

export const normalizeMultilineText = (text: string): string =>
  removeNulCharacters(text).replace(/\r\n?/g, '\n').trim();

/** Pasted line breaks and tabs become one space. */
export const normalizeLine = (text: string): string =>
  normalizeMultilineText(text).replace(/[\n\t]+/g, ' ');

/** Zero-width characters count as blank, although `trim` keeps them. */
export const isBlankText = (text: string): boolean =>
  !/[^\s\u200b-\u200f\u2060]/.test(removeNulCharacters(text));

export const measureTextLength = (text: string): number =>
  countGraphemes(normalizeMultilineText(text));

/** Accepts full-width digits and a decimal part. Returns NaN for other text. */
export const parseTypedNumber = (text: string): number => {
  const asciiText = text.normalize('NFKC').trim();
  // A comma that does not separate thousands is the decimal point, as a decimal
  // keypad types it in many regions.
  const decimalText = /^[1-9]\d{0,2}(,\d{3})+(\.|$)/.test(asciiText)
    ? asciiText.replaceAll(',', '')
    : asciiText.replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(decimalText) ? Number(decimalText) : NaN;
};

/** Returns whole minutes, or NaN. A blank field counts as 0. */
export const parseTypedDuration = (
  hoursText: string,
  minutesText: string,
): number => {
  const parseField = (text: string): number =>
    isBlankText(text) ? 0 : parseTypedNumber(text);
  return Math.round(parseField(hoursText) * 60 + parseField(minutesText));
};
