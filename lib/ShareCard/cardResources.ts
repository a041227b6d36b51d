import type {SkData, SkTypefaceFontProvider} from '@shopify/react-native-skia';
import {fontFamily} from '../../styles/tokens';
import {requireResult, type SkiaApi} from './skiaApi';

const EMOJI_FAMILY = 'Emoji';

export interface CardResources {
  skia: SkiaApi;
  fontProvider: SkTypefaceFontProvider;
  /** Families in fontProvider that supply glyphs the app's typeface lacks. */
  fallbackFamilies: string[];
}

interface CardFontData {
  medium: SkData;
  bold: SkData;
  /** Needed only where Skia has no system fonts to fall back to. */
  emoji?: SkData;
}

/** Registers the fonts and disposes each SkData that it reads. */
export const createCardResources = (
  skia: SkiaApi,
  {medium, bold, emoji}: CardFontData,
): CardResources => {
  const fontProvider = skia.TypefaceFontProvider.Make();

  const registerFont = (family: string, data: SkData): void => {
    const typeface = requireResult(
      skia.Typeface.MakeFreeTypeFaceFromData(data),
      `Typeface.MakeFreeTypeFaceFromData(${family})`,
    );
    // fontProvider keeps its own reference to the typeface and its data.
    fontProvider.registerFont(typeface, family);
    typeface.dispose();
    data.dispose();
  };

  registerFont(fontFamily.medium, medium);
  registerFont(fontFamily.bold, bold);
  if (emoji) {
    registerFont(EMOJI_FAMILY, emoji);
  }
  return {skia, fontProvider, fallbackFamilies: emoji ? [EMOJI_FAMILY] : []};
};
