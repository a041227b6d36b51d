import type {CardStep} from '../Interfaces/CardRenderer';
import {stackBlocks, type Block} from './block';
import type {DrawingContext} from './drawingContext';
import {fitText, fitTexts, type FitRule} from './fitText';
import {createRing} from './ring';

const RING_DIAMETER = 124;
const RING_GAP = 12;
const TEXT_PADDING_X = 8;
const MIN_SHARED_NAME_FONT_SIZE = 24;
const NAME_RULES: FitRule[] = [
  {maxLines: 1, maxFontSize: 30, minFontSize: 24},
  {maxLines: 2, maxFontSize: 24, minFontSize: 20, keepWordsWhole: true},
];
const PAGES_RULES: FitRule[] = [
  {maxLines: 1, maxFontSize: 22, minFontSize: 20},
];

/** Each cell stacks a step's ring, its name and its page count, if any. */
export const createStepCells = (
  context: DrawingContext,
  steps: CardStep[],
  width: number,
): Block[] => {
  const {theme} = context;
  const alignment = 'center';
  const maxWidth = width - 2 * TEXT_PADDING_X;
  const names = fitTexts(
    context,
    steps.map(step => step.name),
    {weight: 'bold', color: theme.text, maxWidth, rules: NAME_RULES, alignment},
    MIN_SHARED_NAME_FONT_SIZE,
  );

  return steps.map(({progress, pagesText}, index) => {
    const ring = createRing(context, {
      diameter: RING_DIAMETER,
      progress,
      label: progress === 100 ? 'tick' : 'percentage',
    });
    const texts = [names[index]];
    if (pagesText !== null) {
      texts.push(
        fitText(context, {
          text: pagesText,
          weight: 'medium',
          color: theme.textSecondary,
          maxWidth,
          rules: PAGES_RULES,
        }),
      );
    }
    const caption = stackBlocks(texts, {alignment});
    return stackBlocks([ring, caption], {gap: RING_GAP, alignment, width});
  });
};
