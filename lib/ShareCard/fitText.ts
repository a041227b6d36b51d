import type {SkParagraph, SkParagraphStyle} from '@shopify/react-native-skia';
import type {Alignment, Block} from './block';
import type {DrawingContext} from './drawingContext';
import {
  countLines,
  createParagraph,
  createParagraphBlock,
  type TextSpan,
} from './paragraph';
import {TEXT_ALIGN_CENTER, TEXT_ALIGN_LEFT} from './skiaApi';

const FONT_SIZE_STEP = 2;
const WRAP_WIDTH_STEP = 8;
const TEXT_ALIGNS = {left: TEXT_ALIGN_LEFT, center: TEXT_ALIGN_CENTER};

export interface FitRule {
  maxLines: number;
  maxFontSize: number;
  minFontSize: number;
  /** Rejects a font size at which a word is wider than the line. */
  keepWordsWhole?: boolean;
}

interface FitOptions extends Omit<TextSpan, 'fontSize'> {
  maxWidth: number;
  /** Tried in order, each from its largest font size to its smallest. */
  rules: FitRule[];
  alignment?: Alignment;
}

interface FittedText extends Block {
  fontSize: number;
}

const satisfiesRule = (paragraph: SkParagraph, rule: FitRule): boolean => {
  const breaksWord = paragraph.getMinIntrinsicWidth() > paragraph.getMaxWidth();
  return (
    countLines(paragraph) <= rule.maxLines &&
    !(rule.keepWordsWhole && breaksWord)
  );
};

/** Narrows a wrapped paragraph so that its lines have similar lengths. */
const balanceLines = (paragraph: SkParagraph, maxWidth: number): void => {
  const lineCount = countLines(paragraph);
  if (lineCount < 2) {
    return;
  }
  const meanLineWidth = paragraph.getMaxIntrinsicWidth() / lineCount;
  const longestWordWidth = paragraph.getMinIntrinsicWidth();
  let width = Math.max(meanLineWidth, longestWordWidth);
  do {
    width = Math.min(width + WRAP_WIDTH_STEP, maxWidth);
    paragraph.layout(width);
  } while (width < maxWidth && countLines(paragraph) > lineCount);
};

/**
 * Lays out text at the first font size that satisfies a rule. Text that
 * satisfies none is truncated with an ellipsis at the limits of the last rule.
 */
export const fitText = (
  context: DrawingContext,
  {maxWidth, rules, alignment = 'left', ...span}: FitOptions,
): FittedText => {
  // A pasted line break would exceed maxLines at every font size.
  const text = span.text.replace(/[\t\n\r\u2028\u2029]+/g, ' ');

  const layOutText = (
    fontSize: number,
    style?: SkParagraphStyle,
  ): SkParagraph =>
    createParagraph(context, [{...span, text, fontSize}], maxWidth, {
      textAlign: TEXT_ALIGNS[alignment],
      ...style,
    });

  for (const rule of rules) {
    for (
      let fontSize = rule.maxFontSize;
      fontSize >= rule.minFontSize;
      fontSize -= FONT_SIZE_STEP
    ) {
      const paragraph = layOutText(fontSize);
      if (satisfiesRule(paragraph, rule)) {
        balanceLines(paragraph, maxWidth);
        return {
          ...createParagraphBlock(context, paragraph, fontSize),
          fontSize,
        };
      }
    }
  }

  const {maxLines, minFontSize: fontSize} = rules[rules.length - 1];
  const paragraph = layOutText(fontSize, {maxLines, ellipsis: '…'});
  return {...createParagraphBlock(context, paragraph, fontSize), fontSize};
};

/**
 * Lays out `texts` at the largest font size that suits them all. A text that
 * needs less than `minSharedFontSize` shrinks further on its own.
 */
export const fitTexts = (
  context: DrawingContext,
  texts: string[],
  options: Omit<FitOptions, 'text'>,
  minSharedFontSize = 0,
): Block[] => {
  const fontSizes = texts.map(
    text => fitText(context, {...options, text}).fontSize,
  );
  const sharedFontSize = Math.max(Math.min(...fontSizes), minSharedFontSize);
  const rules = options.rules.map(rule => ({
    ...rule,
    maxFontSize: Math.min(rule.maxFontSize, sharedFontSize),
  }));
  return texts.map(text => fitText(context, {...options, text, rules}));
};
