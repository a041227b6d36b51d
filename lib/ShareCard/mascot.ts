import type {SkRect} from '@shopify/react-native-skia';
import {mascotAnimations} from '../../assets/mascotAnimations';
import type {MascotTrigger} from '../Domain/entities';
import type {DrawingContext} from './drawingContext';
import {requireResult} from './skiaApi';

/** Draws the first frame of the animation for `trigger`. */
export const drawMascot = (
  {skia, canvas, scope}: DrawingContext,
  trigger: MascotTrigger,
  {x, y, width, height}: SkRect,
): void => {
  const animation = scope.add(
    requireResult(
      skia.Skottie.Make(JSON.stringify(mascotAnimations[trigger])),
      `Skottie.Make(${trigger})`,
    ),
  );
  animation.seekFrame(0);
  // On CanvasKit, render ignores a rectangle that is a plain object.
  animation.render(canvas, skia.XYWHRect(x, y, width, height));
};
