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
  const labels = fitTexts(
    context,
    countdowns.map(countdown => countdown.label),
    {
      weight: 'bold',
      color: context.theme.textSecondary,
      maxWidth,
      rules: [
        {maxLines: 1, maxFontSize: labelFontSize, minFontSize: MIN_FONT_SIZE},
      ],
    },
  );
  const values = fitTexts(
    context,
    countdowns.map(countdown => countdown.value),
    {
      weight: 'bold',
      color: context.theme.text,
      maxWidth,
      rules: [
        {maxLines: 1, maxFontSize: valueFontSize, minFontSize: MIN_FONT_SIZE},
      ],
    },
  );
  const entries = labels.map((label, index) =>
    stackBlocks([label, values[index]], {gap: LABEL_GAP}),
  );
  return stackBlocks(entries, {gap: COUNTDOWN_GAP});
};
