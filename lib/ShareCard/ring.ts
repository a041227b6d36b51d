import type {SkPoint} from '@shopify/react-native-skia';
import type {Block} from './block';
import type {DrawingContext} from './drawingContext';
import {createStrokePaint} from './paint';
import {createParagraph, createParagraphBlock} from './paragraph';

const START_ANGLE = -90;
// Beyond this angle the round caps meet, and an unfinished ring looks full.
const MAX_PARTIAL_SWEEP_ANGLE = 346;

// All of these are fractions of the ring's diameter.
const STROKE_WIDTH = 0.095;
const NUMBER_FONT_SIZE = 0.28;
const PERCENT_SIGN_FONT_SIZE = 0.15;
const TICK_STROKE_WIDTH = 0.065;
const TICK_POINTS = [
  {x: -0.15, y: 0.01},
  {x: -0.045, y: 0.12},
  {x: 0.155, y: -0.11},
];

interface Ring {
  diameter: number;
  progress: number;
  label: 'percentage' | 'tick';
}

const calculateSweepAngle = (progress: number): number =>
  progress === 100
    ? 360
    : Math.min((360 * progress) / 100, MAX_PARTIAL_SWEEP_ANGLE);

const drawArcs = (
  context: DrawingContext,
  center: SkPoint,
  {diameter, progress}: Ring,
): void => {
  const {canvas, theme} = context;
  const strokeWidth = diameter * STROKE_WIDTH;
  const radius = (diameter - strokeWidth) / 2;
  const oval = {
    x: center.x - radius,
    y: center.y - radius,
    width: 2 * radius,
    height: 2 * radius,
  };
  const trackPaint = createStrokePaint(context, theme.ringTrack, strokeWidth);
  const arcPaint = createStrokePaint(context, theme.ring, strokeWidth);

  canvas.drawCircle(center.x, center.y, radius, trackPaint);
  canvas.drawArc(
    oval,
    START_ANGLE,
    calculateSweepAngle(progress),
    false,
    arcPaint,
  );
};

const drawTick = (
  context: DrawingContext,
  center: SkPoint,
  {diameter}: Ring,
): void => {
  const {canvas, theme} = context;
  const paint = createStrokePaint(
    context,
    theme.ring,
    diameter * TICK_STROKE_WIDTH,
  );
  const [start, corner, end] = TICK_POINTS.map(({x, y}) => ({
    x: center.x + x * diameter,
    y: center.y + y * diameter,
  }));
  canvas.drawLine(start.x, start.y, corner.x, corner.y, paint);
  canvas.drawLine(corner.x, corner.y, end.x, end.y, paint);
};

const drawPercentage = (
  context: DrawingContext,
  center: SkPoint,
  {diameter, progress}: Ring,
): void => {
  const style = {weight: 'bold', color: context.theme.text} as const;
  const fontSize = diameter * NUMBER_FONT_SIZE;
  const spans = [
    {...style, text: String(progress), fontSize},
    {...style, text: '%', fontSize: diameter * PERCENT_SIGN_FONT_SIZE},
  ];
  const paragraph = createParagraph(context, spans, diameter);
  const block = createParagraphBlock(context, paragraph, fontSize);
  block.draw({x: center.x - block.width / 2, y: center.y - block.height / 2});
};

export const createRing = (context: DrawingContext, ring: Ring): Block => ({
  width: ring.diameter,
  height: ring.diameter,
  draw({x, y}) {
    const center = {x: x + ring.diameter / 2, y: y + ring.diameter / 2};
    drawArcs(context, center, ring);
    if (ring.label === 'tick') {
      drawTick(context, center, ring);
    } else {
      drawPercentage(context, center, ring);
    }
  },
});
