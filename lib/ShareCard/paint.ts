import type {SkPaint} from '@shopify/react-native-skia';
import type {DrawingContext} from './drawingContext';
import {PAINT_STYLE_STROKE, STROKE_CAP_ROUND} from './skiaApi';

export const createFillPaint = (
  {skia, scope}: DrawingContext,
  color: string,
): SkPaint => {
  const paint = scope.add(skia.Paint());
  paint.setColor(skia.Color(color));
  return paint;
};

export const createStrokePaint = (
  context: DrawingContext,
  color: string,
  strokeWidth: number,
): SkPaint => {
  const paint = createFillPaint(context, color);
  paint.setStyle(PAINT_STYLE_STROKE);
  paint.setStrokeCap(STROKE_CAP_ROUND);
  paint.setStrokeWidth(strokeWidth);
  return paint;
};
