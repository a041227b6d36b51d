import type {SkRect, SkSize} from '@shopify/react-native-skia';
import type {DrawingContext} from './drawingContext';
import {createFillPaint} from './paint';
import {TILE_MODE_CLAMP} from './skiaApi';

const PANEL_RADIUS = 56;

export const drawBackground = (
  {skia, canvas, scope, theme}: DrawingContext,
  size: SkSize,
): void => {
  const gradient = scope.add(
    skia.Shader.MakeLinearGradient(
      {x: 0, y: 0},
      {x: size.width, y: size.height},
      [skia.Color(theme.backgroundStart), skia.Color(theme.backgroundEnd)],
      [0, 1],
      TILE_MODE_CLAMP,
    ),
  );
  const paint = scope.add(skia.Paint());
  paint.setShader(gradient);
  canvas.drawPaint(paint);
};

export const drawPanel = (context: DrawingContext, rect: SkRect): void => {
  context.canvas.drawRRect(
    {rect, rx: PANEL_RADIUS, ry: PANEL_RADIUS},
    createFillPaint(context, context.theme.panel),
  );
};
