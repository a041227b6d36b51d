import type {
  PaintStyle,
  Skia,
  StrokeCap,
  TextAlign,
  TileMode,
} from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;

// Importing an enum as a value would load Skia at launch. The annotations make
// the compiler check each number against its enum member.
export const PAINT_STYLE_STROKE: PaintStyle.Stroke = 1;
export const STROKE_CAP_ROUND: StrokeCap.Round = 1;
export const TEXT_ALIGN_LEFT: TextAlign.Left = 0;
export const TEXT_ALIGN_CENTER: TextAlign.Center = 2;
export const TILE_MODE_CLAMP: TileMode.Clamp = 0;

/** Native factories return null on failure, some despite a non-null type. */
export const requireResult = <T>(result: T | null, factoryName: string): T => {
  if (result === null) {
    throw new Error(`${factoryName} returned null`);
  }
  return result;
};
