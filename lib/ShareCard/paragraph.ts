import type {SkParagraph, SkParagraphStyle} from '@shopify/react-native-skia';
import {fontFamily} from '../../styles/tokens';
import type {Block} from './block';
import type {DrawingContext} from './drawingContext';

// Both are multiples of the font size. BASELINE centres capitals in the line.
const LINE_HEIGHT = 1.26;
const BASELINE = 1;

const FONT_WEIGHTS = {medium: 500, bold: 700};

export interface TextSpan {
  text: string;
  fontSize: number;
  weight: keyof typeof fontFamily;
  color: string;
}

export const createParagraph = (
  {skia, scope, fontProvider, fallbackFamilies, language}: DrawingContext,
  spans: TextSpan[],
  maxWidth: number,
  style: SkParagraphStyle = {},
): SkParagraph => {
  const builder = skia.ParagraphBuilder.Make(style, fontProvider);
  for (const {text, fontSize, weight, color} of spans) {
    builder.pushStyle({
      color: skia.Color(color),
      fontFamilies: [fontFamily[weight], ...fallbackFamilies],
      fontSize,
      heightMultiplier: LINE_HEIGHT,
      // fontStyle and locale select the system font for a missing glyph.
      fontStyle: {weight: FONT_WEIGHTS[weight]},
      locale: language,
    });
    builder.addText(text);
    builder.pop();
  }
  const paragraph = scope.add(builder.build());
  // The native builder is garbage-collected and, despite its type, has no
  // dispose method. CanvasKit's builder leaks unless it is disposed.
  builder.dispose?.();

  paragraph.layout(maxWidth);
  return paragraph;
};

export const countLines = (paragraph: SkParagraph): number =>
  paragraph.getLineMetrics().length;

/**
 * Height and baseline derive from `fontSize`, not from the paragraph, so the
 * metrics of a fallback font (emoji) cannot move the text.
 */
export const createParagraphBlock = (
  {canvas}: DrawingContext,
  paragraph: SkParagraph,
  fontSize: number,
): Block => {
  const lines = paragraph.getLineMetrics();
  return {
    width: Math.max(0, ...lines.map(line => line.width)),
    height: Math.round(lines.length * fontSize * LINE_HEIGHT),
    draw({x, y}) {
      if (lines.length === 0) {
        return;
      }
      const indent = Math.min(...lines.map(line => line.left));
      const baselineY = y + fontSize * BASELINE;
      paragraph.paint(canvas, x - indent, baselineY - lines[0].baseline);
    },
  };
};
