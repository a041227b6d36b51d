import {
  buildCardContent,
  createTestCardRenderer,
  loadTestCardResources,
} from '../../test/cardRenderer';
import {createCardRenderer} from './cardRenderer';

const content = buildCardContent();

afterEach(() => jest.restoreAllMocks());

test('loads no resources before the first render', () => {
  const loadResources = jest.fn(loadTestCardResources);

  createCardRenderer(loadResources);

  expect(loadResources).not.toHaveBeenCalled();
});

test('loads resources once for concurrent and later renders', async () => {
  const loadResources = jest.fn(loadTestCardResources);
  const renderer = createCardRenderer(loadResources);

  await Promise.all([
    renderer.renderCard(content),
    renderer.renderCard(content),
  ]);
  await renderer.renderCard(content);

  expect(loadResources).toHaveBeenCalledTimes(1);
});

test('loads resources again after a failed load', async () => {
  const loadResources = jest
    .fn(loadTestCardResources)
    .mockRejectedValueOnce(new Error('ENOENT'));
  const renderer = createCardRenderer(loadResources);

  await expect(renderer.renderCard(content)).rejects.toThrow('ENOENT');
  await expect(renderer.renderCard(content)).resolves.toMatchObject({
    width: 1080,
  });
});

test('encodes identical bytes for identical content', async () => {
  const renderer = createTestCardRenderer();

  const firstImage = await renderer.renderCard(content);
  await renderer.renderCard(buildCardContent({themeId: 'midnight'}));

  expect(await renderer.renderCard(content)).toEqual(firstImage);
});

test.each([
  ['Surface', 'Make', 'Surface.Make(1080, 1080) returned null'],
  ['Skottie', 'Make', 'Skottie.Make(onTrack) returned null'],
  ['Path', 'MakeFromSVGString', 'Path.MakeFromSVGString returned null'],
])('names %s.%s when it returns null', async (factory, method, message) => {
  const {skia} = await loadTestCardResources();
  jest.spyOn(skia[factory], method).mockReturnValue(null);

  await expect(createTestCardRenderer().renderCard(content)).rejects.toThrow(
    message,
  );
});

test.each([
  ['Surface', 'Make'],
  ['Skottie', 'Make'],
  ['Shader', 'MakeLinearGradient'],
  ['Path', 'MakeFromSVGString'],
  ['ParagraphBuilder', 'Make'],
])('disposes each result of %s.%s', async (factory, method) => {
  const {skia} = await loadTestCardResources();
  const spy = jest.spyOn(skia[factory], method);

  await createTestCardRenderer().renderCard(content);

  const deletedFlags = spy.mock.results.map(({value}) => value.ref.isDeleted());
  expect(new Set(deletedFlags)).toEqual(new Set([true]));
});

test('disposes the surface when drawing fails', async () => {
  const {skia} = await loadTestCardResources();
  const makeSurface = jest.spyOn(skia.Surface, 'Make');
  jest.spyOn(skia.Skottie, 'Make').mockReturnValue(null);

  await expect(createTestCardRenderer().renderCard(content)).rejects.toThrow(
    'Skottie.Make',
  );

  expect(makeSurface.mock.results[0].value.ref.isDeleted()).toBe(true);
});

test('renders when ParagraphBuilder has no dispose method, as on a phone', async () => {
  const {skia} = await loadTestCardResources();
  const makeBuilder = skia.ParagraphBuilder.Make.bind(skia.ParagraphBuilder);
  jest
    .spyOn(skia.ParagraphBuilder, 'Make')
    .mockImplementation((...args) =>
      Object.assign(makeBuilder(...args), {dispose: undefined}),
    );

  await expect(
    createTestCardRenderer().renderCard(content),
  ).resolves.toMatchObject({width: 1080});
});
