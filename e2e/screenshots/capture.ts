import type {AppDriver} from '../appDriver';
import {test} from '../fixtures';
import {createScenario} from '../../dev/sampleData/scenarios';

const TODAY = '2025-05-22';
const ANIMATION_MILLISECONDS = 700;
const PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 320, height: 568};

const VARIANTS = [
  {
    name: 'en-light',
    language: 'en',
    colorScheme: 'light',
    viewport: PHONE,
    scenario: 'sample',
  },
  {
    name: 'ja-dark',
    language: 'ja',
    colorScheme: 'dark',
    viewport: PHONE,
    scenario: 'sample',
  },
  {
    name: 'en-longest',
    language: 'en',
    colorScheme: 'light',
    viewport: SMALL_PHONE,
    scenario: 'longest',
  },
  {
    name: 'ja-longest',
    language: 'ja',
    colorScheme: 'light',
    viewport: SMALL_PHONE,
    scenario: 'longest',
  },
];

const createTour = (app: AppDriver, {name, language, scenario}) => {
  const outputDirectory = `build/screenshots/${name}`;
  const captureScreen = async (fileName: string) => {
    await app.page.waitForTimeout(ANIMATION_MILLISECONDS);
    await app.page.screenshot({path: `${outputDirectory}/${fileName}.png`});
  };
  return {
    app,
    language,
    outputDirectory,
    records: createScenario(scenario, TODAY, language),
    openScenario: (query = {}) =>
      app.openPreview({scenario, language, today: TODAY, ...query}),
    captureScreen,
    async captureScrolled(fileName: string, distance = 10_000) {
      await app.page.mouse.move(8, 200);
      await app.page.mouse.wheel(0, distance);
      await captureScreen(fileName);
    },
  };
};

/** Runs `runTour` once per variant, starting on Today with the variant's scenario. */
export const defineTour = (title: string, runTour) => {
  for (const variant of VARIANTS) {
    test.describe(variant.name, () => {
      test.use({
        viewport: variant.viewport,
        colorScheme: variant.colorScheme,
        deviceScaleFactor: 2,
      });
      test(title, async ({app}) => {
        const tour = createTour(app, variant);
        await tour.openScenario();
        await runTour({...tour, t: app.t});
      });
    });
  }
};
