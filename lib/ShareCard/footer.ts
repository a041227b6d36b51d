import {
  height as iconHeight,
  svgPathData,
} from '@fortawesome/free-solid-svg-icons/faPenNib';
import type {SkPoint, SkRect} from '@shopify/react-native-skia';
import type {DrawingContext} from './drawingContext';
import {fitText, type FitRule} from './fitText';
import {createFillPaint} from './paint';
import {requireResult} from './skiaApi';

const ICON_SIZE = 30;
const ICON_GAP = 10;
const NAME_RULES: FitRule[] = [{maxLines: 1, maxFontSize: 32, minFontSize: 32}];

const drawPenNib = (context: DrawingContext, topLeft: SkPoint): void => {
  const {skia, canvas, scope, theme} = context;
  const path = scope.add(
    requireResult(
      skia.Path.MakeFromSVGString(svgPathData),
      'Path.MakeFromSVGString',
    ),
  );
  const scale = ICON_SIZE / iconHeight;

  canvas.save();
  canvas.translate(topLeft.x, topLeft.y);
  canvas.scale(scale, scale);
  canvas.drawPath(path, createFillPaint(context, theme.textSecondary));
  canvas.restore();
};

/** Draws the pen-nib mark and `appName` at the right edge of `rect`. */
export const drawFooter = (
  context: DrawingContext,
  appName: string,
  rect: SkRect,
): void => {
  const name = fitText(context, {
    text: appName,
    weight: 'bold',
    color: context.theme.textSecondary,
    maxWidth: rect.width - ICON_SIZE - ICON_GAP,
    rules: NAME_RULES,
  });
  const nameX = rect.x + rect.width - name.width;
  const centerY = rect.y + rect.height / 2;

  name.draw({x: nameX, y: centerY - name.height / 2});
  drawPenNib(context, {
    x: nameX - ICON_GAP - ICON_SIZE,
    y: centerY - ICON_SIZE / 2,
  });
};
