import type {SkRect} from '@shopify/react-native-skia';
import type {CardContent} from '../Interfaces/CardRenderer';
import {createCountdowns} from './countdowns';
import type {DrawingContext} from './drawingContext';
import {drawMascot} from './mascot';
import {createRing} from './ring';

const PADDING = 40;
const MAX_RING_DIAMETER = 328;
const MASCOT_SIZE = 272;
const MASCOT_MARGIN_RIGHT = 10;
const MASCOT_MARGIN_BOTTOM = 18;

const STYLE_WITH_MASCOT = {
  ringGap: 36,
  paddingRight: MASCOT_SIZE + MASCOT_MARGIN_RIGHT,
  labelFontSize: 32,
  valueFontSize: 56,
};

const STYLE_WITHOUT_MASCOT = {
  ringGap: 80,
  paddingRight: 2 * PADDING,
  labelFontSize: 36,
  valueFontSize: 76,
};

const calculateMascotRect = (panel: SkRect): SkRect => ({
  x: panel.x + panel.width - MASCOT_MARGIN_RIGHT - MASCOT_SIZE,
  y: panel.y + panel.height - MASCOT_MARGIN_BOTTOM - MASCOT_SIZE,
  width: MASCOT_SIZE,
  height: MASCOT_SIZE,
});

/**
 * Draws the overall ring, the countdowns and the mascot in separate columns.
 * Without a mascot, the ring and the countdowns are centred in `panel`.
 */
export const drawOverview = (
  context: DrawingContext,
  {progress, countdowns, mascotTrigger}: CardContent,
  panel: SkRect,
): void => {
  const {ringGap, paddingRight, ...fontSizes} = mascotTrigger
    ? STYLE_WITH_MASCOT
    : STYLE_WITHOUT_MASCOT;
  const diameter = Math.min(MAX_RING_DIAMETER, panel.height - 2 * PADDING);
  const ring = createRing(context, {diameter, progress, label: 'percentage'});
  const column = createCountdowns(context, countdowns, {
    ...fontSizes,
    maxWidth: panel.width - PADDING - diameter - ringGap - paddingRight,
  });

  const freeWidth = panel.width - diameter - ringGap - column.width;
  const ringX = panel.x + (mascotTrigger ? PADDING : freeWidth / 2);
  const centerY = panel.y + panel.height / 2;
  ring.draw({x: ringX, y: centerY - diameter / 2});
  column.draw({x: ringX + diameter + ringGap, y: centerY - column.height / 2});
  if (mascotTrigger) {
    drawMascot(context, mascotTrigger, calculateMascotRect(panel));
  }
};
