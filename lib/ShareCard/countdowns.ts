import type {CardCountdown} from '../Interfaces/CardRenderer';
import {stackBlocks, type Block} from './block';
import type {DrawingContext} from './drawingContext';
import {fitTexts} from './fitText';

const COUNTDOWN_GAP = 26;
const LABEL_GAP = 2;
const MIN_FONT_SIZE = 22;

interface CountdownStyle {
  maxWidth: number;
  labelFontSize: number;
  valueFontSize: number;
}

export const createCountdowns = (
  context: DrawingContext,
  countdowns: CardCountdown[],
  {maxWidth, labelFontSize, valueFontSize}: CountdownStyle,
): Block => {
  const {theme} = context;
  const fitField = (
    field: keyof CardCountdown,
    color: string,
    maxFontSize: number,
  ): Block[] =>
    fitTexts(
      context,
      countdowns.map(countdown => countdown[field]),
      {
        weight: 'bold',
        color,
        maxWidth,
        rules: [{maxLines: 1, maxFontSize, minFontSize: MIN_FONT_SIZE}],
      },
    );
  const labels = fitField('label', theme.textSecondary, labelFontSize);
  const values = fitField('value', theme.text, valueFontSize);
  const entries = labels.map((label, index) =>
    stackBlocks([label, values[index]], {gap: LABEL_GAP}),
  );
  return stackBlocks(entries, {gap: COUNTDOWN_GAP});
};
