import {JsiSkApi} from '@shopify/react-native-skia/lib/module/skia/web';
import type {CanvasKit} from 'canvaskit-wasm';
import {
  createCardResources,
  type CardResources,
} from '../../lib/ShareCard/cardResources';
import type {SkiaApi} from '../../lib/ShareCard/skiaApi';

export interface FontBytes {
  medium: Uint8Array;
  bold: Uint8Array;
  /** CanvasKit has no system fonts to take emoji from. */
  emoji: Uint8Array;
}

/** `canvasKit` must be the full build, since the default one lacks Skottie. */
export const createCanvasKitResources = (
  canvasKit: CanvasKit,
  fontBytes: FontBytes,
): CardResources => {
  // lib/module has its own copy of the package's type declarations, and the
  // enums of the two copies are not assignable to each other.
  const skia = JsiSkApi(canvasKit) as unknown as SkiaApi;
  return createCardResources(skia, {
    medium: skia.Data.fromBytes(fontBytes.medium),
    bold: skia.Data.fromBytes(fontBytes.bold),
    emoji: skia.Data.fromBytes(fontBytes.emoji),
  });
};
