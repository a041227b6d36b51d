import {Buffer} from 'node:buffer';
import {readFileSync} from 'node:fs';
import {createCardRenderer} from '../lib/ShareCard/cardRenderer';

const FONT_PATHS = {
  medium:
    '@expo-google-fonts/m-plus-rounded-1c/500Medium/MPLUSRounded1c_500Medium.ttf',
  bold: '@expo-google-fonts/m-plus-rounded-1c/700Bold/MPLUSRounded1c_700Bold.ttf',
  emoji:
    '@expo-google-fonts/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf',
};

const readPackageFile = path => readFileSync(require.resolve(path));

let canvasKitPromise;

const loadCanvasKit = () => {
  canvasKitPromise ??= require('canvaskit-wasm/full')({
    // Synchronous instantiation lets a render settle under fake timers too.
    instantiateWasm(imports, onInstantiated) {
      const bytes = readPackageFile('canvaskit-wasm/bin/full/canvaskit.wasm');
      onInstantiated(
        new WebAssembly.Instance(new WebAssembly.Module(bytes), imports),
      );
    },
  });
  return canvasKitPromise;
};

let resources;

/** Loads CanvasKit and the fonts on the first call in each test file. */
export const loadTestCardResources = async () => {
  const {
    createCanvasKitResources,
  } = require('../dev/standIns/canvasKitResources');
  const canvasKit = await loadCanvasKit();
  resources ??= createCanvasKitResources(canvasKit, {
    medium: readPackageFile(FONT_PATHS.medium),
    bold: readPackageFile(FONT_PATHS.bold),
    emoji: readPackageFile(FONT_PATHS.emoji),
  });
  return resources;
};

export const createTestCardRenderer = () =>
  createCardRenderer(loadTestCardResources);

export const buildCardStep = (overrides = {}) => ({
  name: 'Line art',
  progress: 0,
  pagesText: null,
  ...overrides,
});

export const buildCardContent = (overrides = {}) => ({
  themeId: 'sky',
  language: 'en',
  dateText: '22 May 2025',
  heading: 'Starlight Post Office',
  progress: 48,
  countdowns: [{label: 'Submission in', value: '19 days'}],
  steps: [buildCardStep()],
  mascotTrigger: 'onTrack',
  appName: 'Shimepen',
  ...overrides,
});

/** Resolves to the size and pixel readers of a PNG. Colours are `#rrggbb`. */
export const decodePng = async pngBase64 => {
  const canvasKit = await loadCanvasKit();
  const bytes = Buffer.from(pngBase64, 'base64');
  const hasPngSignature = bytes.toString('latin1', 1, 4) === 'PNG';
  const image = hasPngSignature && canvasKit.MakeImageFromEncoded(bytes);
  if (!image) {
    throw new Error('pngBase64 is not a valid PNG');
  }
  const width = image.width();
  const height = image.height();
  const pixels = Buffer.from(
    image.readPixels(0, 0, {
      width,
      height,
      colorType: canvasKit.ColorType.RGBA_8888,
      alphaType: canvasKit.AlphaType.Unpremul,
      colorSpace: canvasKit.ColorSpace.SRGB,
    }),
  );
  image.delete();

  const getColor = (x, y) => {
    const offset = 4 * (Math.floor(y) * width + Math.floor(x));
    return `#${pixels.toString('hex', offset, offset + 3)}`;
  };

  const findPixels = (color, rect = {x: 0, y: 0, width, height}) => {
    const points = [];
    for (let y = rect.y; y < rect.y + rect.height; y++) {
      for (let x = rect.x; x < rect.x + rect.width; x++) {
        if (getColor(x, y) === color) {
          points.push({x, y});
        }
      }
    }
    return points;
  };

  return {width, height, getColor, findPixels};
};
