import type {CardContent} from '../Interfaces/CardRenderer';
import {stackBlocks, type Block} from './block';
import type {DrawingContext} from './drawingContext';
import {fitText, type FitRule} from './fitText';

const DATE_GAP = 6;
const DATE_RULES: FitRule[] = [{maxLines: 1, maxFontSize: 32, minFontSize: 32}];
const HEADING_RULES: FitRule[] = [
  {maxLines: 1, maxFontSize: 64, minFontSize: 48},
  {maxLines: 2, maxFontSize: 48, minFontSize: 16},
];

export const createHeader = (
  context: DrawingContext,
  content: CardContent,
  maxWidth: number,
): Block => {
  const date = fitText(context, {
    text: content.dateText,
    weight: 'bold',
    color: context.theme.textSecondary,
    maxWidth,
    rules: DATE_RULES,
  });
  const heading = fitText(context, {
    text: content.heading,
    weight: 'bold',
    color: context.theme.text,
    maxWidth,
    rules: HEADING_RULES,
  });
  return stackBlocks([date, heading], {gap: DATE_GAP});
};
