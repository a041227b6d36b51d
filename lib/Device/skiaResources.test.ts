const mockEvaluateSkiaPackage = jest.fn();

jest.mock('@shopify/react-native-skia', () => mockEvaluateSkiaPackage());
jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/Shimepen.app',
  readFile: jest.fn(async (path, encoding) => `${encoding} of file ${path}`),
  readFileAssets: jest.fn(
    async (path, encoding) => `${encoding} of asset ${path}`,
  ),
}));

const importAdapter = platform => {
  jest.resetModules();
  require('react-native').Platform.OS = platform;

  const registeredFonts = {};
  const fontProvider = {
    registerFont: (typeface, family) => {
      registeredFonts[family] = typeface.data.base64;
    },
  };
  const skia = {
    Data: {fromBase64: base64 => ({base64, dispose: jest.fn()})},
    Typeface: {
      MakeFreeTypeFaceFromData: jest.fn(data => ({data, dispose: jest.fn()})),
    },
    TypefaceFontProvider: {Make: () => fontProvider},
  };
  mockEvaluateSkiaPackage.mockReset().mockReturnValue({Skia: skia});

  const {loadSkiaResources} = require('./skiaResources');
  return {loadSkiaResources, skia, fontProvider, registeredFonts};
};

test('evaluates the Skia package on the first load, not on import', async () => {
  const {loadSkiaResources} = importAdapter('ios');
  expect(mockEvaluateSkiaPackage).not.toHaveBeenCalled();

  await loadSkiaResources();

  expect(mockEvaluateSkiaPackage).toHaveBeenCalledTimes(1);
});

test('registers the fonts from the main bundle on iOS', async () => {
  const {loadSkiaResources, registeredFonts} = importAdapter('ios');

  await loadSkiaResources();

  expect(registeredFonts).toEqual({
    'RoundedMplus1c-Medium':
      'base64 of file /Shimepen.app/MPLUSRounded1c_500Medium.ttf',
    'RoundedMplus1c-Bold':
      'base64 of file /Shimepen.app/MPLUSRounded1c_700Bold.ttf',
  });
});

test('registers the fonts from the assets on Android', async () => {
  const {loadSkiaResources, registeredFonts} = importAdapter('android');

  await loadSkiaResources();

  expect(registeredFonts).toEqual({
    'RoundedMplus1c-Medium': 'base64 of asset fonts/RoundedMplus1c-Medium.ttf',
    'RoundedMplus1c-Bold': 'base64 of asset fonts/RoundedMplus1c-Bold.ttf',
  });
});

test('resolves to the native API with no fallback families', async () => {
  const {loadSkiaResources, skia, fontProvider} = importAdapter('android');

  expect(await loadSkiaResources()).toEqual({
    skia,
    fontProvider,
    fallbackFamilies: [],
  });
});

test('rejects when a font file cannot be read', async () => {
  const {loadSkiaResources} = importAdapter('ios');
  const {readFile} = require('@dr.pogodin/react-native-fs');
  readFile.mockRejectedValueOnce(new Error('ENOENT'));

  await expect(loadSkiaResources()).rejects.toThrow('ENOENT');
});

test('names the factory and the family when a font cannot be parsed', async () => {
  const {loadSkiaResources, skia} = importAdapter('ios');
  skia.Typeface.MakeFreeTypeFaceFromData.mockReturnValue(null);

  await expect(loadSkiaResources()).rejects.toThrow(
    'Typeface.MakeFreeTypeFaceFromData(RoundedMplus1c-Medium) returned null',
  );
});
