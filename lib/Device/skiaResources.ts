import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {fontFamily} from '../../styles/tokens';
import {
  createCardResources,
  type CardResources,
} from '../ShareCard/cardResources';
import type {SkiaApi} from '../ShareCard/skiaApi';

const IOS_FONT_FILE_NAMES = {
  medium: 'MPLUSRounded1c_500Medium.ttf',
  bold: 'MPLUSRounded1c_700Bold.ttf',
};

// These are the files that the native projects bundle for the app's own text.
// Skia.Data.fromURI cannot open Android assets, and never rejects on failure.
const readFontBase64 = (weight: keyof typeof fontFamily): Promise<string> =>
  Platform.OS === 'android'
    ? readFileAssets(`fonts/${fontFamily[weight]}.ttf`, 'base64')
    : readFile(`${MainBundlePath}/${IOS_FONT_FILE_NAMES[weight]}`, 'base64');

/** Loads no emoji font, because native Skia falls back to the system fonts. */
export const loadSkiaResources = async (): Promise<CardResources> => {
  // The package installs its native bindings when it is first evaluated, so an
  // inline require keeps that cost out of the app's launch.
  const skia: SkiaApi = require('@shopify/react-native-skia').Skia;
  const [mediumBase64, boldBase64] = await Promise.all([
    readFontBase64('medium'),
    readFontBase64('bold'),
  ]);
  return createCardResources(skia, {
    medium: skia.Data.fromBase64(mediumBase64),
    bold: skia.Data.fromBase64(boldBase64),
  });
};
