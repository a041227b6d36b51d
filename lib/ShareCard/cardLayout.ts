import type {SkRect, SkSize} from '@shopify/react-native-skia';
import {sumNumbers} from '../Domain/numbers';

const CARD_WIDTH = 1080;
const MARGIN = 56;
const HEADER_TOP = 56;
const HEADER_GAP = 28;
const PANEL_GAP = 28;
const FOOTER_GAP = 24;
const FOOTER_HEIGHT = 40;
const FOOTER_MARGIN = 50;
const MAX_STEPS_PER_ROW = 5;
const EXTRA_ROW_HEIGHT = 250;
const STEPS_PADDING_X = 20;
const STEPS_PADDING_Y = 32;

export const CONTENT_WIDTH = CARD_WIDTH - 2 * MARGIN;

export interface CardLayout {
  size: SkSize;
  header: SkRect;
  overviewPanel: SkRect;
  stepsPanel: SkRect;
  stepCells: SkRect[];
  footer: SkRect;
}

const countRows = (stepCount: number): number =>
  Math.ceil(stepCount / MAX_STEPS_PER_ROW);

// Steps are spread over the rows, so 6 steps are 3 + 3 and not 5 + 1.
const countColumns = (stepCount: number): number =>
  Math.ceil(stepCount / countRows(stepCount));

const splitIntoRows = (stepHeights: number[]): number[][] => {
  const columnCount = countColumns(stepHeights.length);
  return Array.from({length: countRows(stepHeights.length)}, (_, rowIndex) =>
    stepHeights.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
};

const createContentRect = (y: number, height: number): SkRect => ({
  x: MARGIN,
  y,
  width: CONTENT_WIDTH,
  height,
});

export const calculateCardSize = (stepCount: number): SkSize => ({
  width: CARD_WIDTH,
  height: CARD_WIDTH + (countRows(stepCount) - 1) * EXTRA_ROW_HEIGHT,
});

export const calculateStepCellWidth = (stepCount: number): number =>
  (CONTENT_WIDTH - 2 * STEPS_PADDING_X) / countColumns(stepCount);

/** Centres each row, with equal gaps above, between and below the rows. */
const calculateStepCells = (panel: SkRect, stepHeights: number[]): SkRect[] => {
  const width = calculateStepCellWidth(stepHeights.length);
  const rows = splitIntoRows(stepHeights);
  const rowsHeight = sumNumbers(rows.map(row => Math.max(...row)));
  const gap = (panel.height - rowsHeight) / (rows.length + 1);

  const cells: SkRect[] = [];
  let y = panel.y + gap;
  for (const row of rows) {
    const rowX = panel.x + (panel.width - row.length * width) / 2;
    for (const [columnIndex, height] of row.entries()) {
      cells.push({x: rowX + columnIndex * width, y, width, height});
    }
    y += Math.max(...row) + gap;
  }
  return cells;
};

/**
 * Positions the sections from their measured heights. The card size depends on
 * the step count alone, so the overview panel takes the remaining height.
 */
export const calculateCardLayout = (
  headerHeight: number,
  stepHeights: number[],
): CardLayout => {
  const size = calculateCardSize(stepHeights.length);
  const footerY = size.height - FOOTER_MARGIN - FOOTER_HEIGHT;
  const extraRowsHeight = size.height - CARD_WIDTH;
  const stepsHeight =
    Math.max(...stepHeights) + 2 * STEPS_PADDING_Y + extraRowsHeight;
  const stepsY = footerY - FOOTER_GAP - stepsHeight;
  const stepsPanel = createContentRect(stepsY, stepsHeight);
  const overviewY = HEADER_TOP + headerHeight + HEADER_GAP;

  return {
    size,
    header: createContentRect(HEADER_TOP, headerHeight),
    overviewPanel: createContentRect(overviewY, stepsY - PANEL_GAP - overviewY),
    stepsPanel,
    stepCells: calculateStepCells(stepsPanel, stepHeights),
    footer: createContentRect(footerY, FOOTER_HEIGHT),
  };
};
