import {mascotAnimations} from '../../assets/mascotAnimations';
import {cardThemes} from '../../styles/cardThemes';
import {
  buildCardContent,
  buildCardStep,
  createTestCardRenderer,
  decodePng,
} from '../../test/cardRenderer';
import {CARD_THEME_IDS} from '../Interfaces/CardRenderer';

// Positions on a card with a one-line heading, one step and the mascot.
const OVERALL_RING = {x: 260, y: 455, radius: 148};
const STEP_RING = {x: 540, y: 822, radius: 56};
const STEP_RING_INTERIOR = {x: 510, y: 797, width: 60, height: 50};
const OVERVIEW_INTERIOR = {x: 56, y: 270, width: 968, height: 370};
const MASCOT_RECT = {x: 742, y: 410, width: 272, height: 272};

// No font has a glyph for this unassigned code point.
const MISSING_GLYPH = '\u0378';

const {sky} = cardThemes;
const renderer = createTestCardRenderer();

const renderPng = async overrides =>
  (await renderer.renderCard(buildCardContent(overrides))).pngBase64;

const renderPixels = async overrides => decodePng(await renderPng(overrides));

const countDistinctCards = async variants =>
  new Set(await Promise.all(variants.map(renderPng))).size;

const getRingColor = (card, {x, y, radius}, percent) => {
  const angle = (2 * Math.PI * percent) / 100;
  return card.getColor(
    x + radius * Math.sin(angle),
    y - radius * Math.cos(angle),
  );
};

const getHorizontalExtent = points => ({
  left: points.reduce((min, {x}) => Math.min(min, x), Infinity),
  right: points.reduce((max, {x}) => Math.max(max, x), -Infinity),
});

describe('size', () => {
  test.each([
    [1, 1080],
    [5, 1080],
    [6, 1330],
    [20, 1830],
  ])('%i steps give a PNG of 1080 × %i', async (stepCount, height) => {
    const steps = Array(stepCount).fill(buildCardStep());

    const image = await renderer.renderCard(buildCardContent({steps}));

    expect(image).toMatchObject({width: 1080, height});
    expect(await decodePng(image.pngBase64)).toMatchObject({
      width: 1080,
      height,
    });
  });

  test('stays square with the longest heading and step names', async () => {
    const step = buildCardStep({name: '描'.repeat(30), pagesText: '500 / 500'});

    const card = await renderPixels({
      heading: '夏'.repeat(60),
      steps: Array(5).fill(step),
    });

    expect(card).toMatchObject({width: 1080, height: 1080});
  });
});

describe('rings', () => {
  test.each([25, 50, 90])(
    'fills the overall ring clockwise to %i',
    async progress => {
      const card = await renderPixels({progress});

      expect(getRingColor(card, OVERALL_RING, progress - 3)).toBe(sky.ring);
      expect(getRingColor(card, OVERALL_RING, progress + 3)).toBe(
        sky.ringTrack,
      );
    },
  );

  test('draws no arc at 0', async () => {
    const card = await renderPixels({progress: 0});

    expect(getRingColor(card, OVERALL_RING, 0)).toBe(sky.ringTrack);
  });

  test('closes the ring at 100 but not at 99', async () => {
    const unfinishedCard = await renderPixels({progress: 99});
    const finishedCard = await renderPixels({progress: 100});

    expect(getRingColor(unfinishedCard, OVERALL_RING, 98)).toBe(sky.ringTrack);
    expect(getRingColor(finishedCard, OVERALL_RING, 98)).toBe(sky.ring);
  });

  test("fills a step ring to the step's own progress", async () => {
    const card = await renderPixels({
      progress: 10,
      steps: [buildCardStep({progress: 70})],
    });

    expect(getRingColor(card, STEP_RING, 66)).toBe(sky.ring);
    expect(getRingColor(card, STEP_RING, 74)).toBe(sky.ringTrack);
  });

  test('shows a percentage and no tick in an unfinished step', async () => {
    const card = await renderPixels({steps: [buildCardStep({progress: 95})]});

    expect(card.findPixels(sky.text, STEP_RING_INTERIOR)).not.toHaveLength(0);
    expect(card.findPixels(sky.ring, STEP_RING_INTERIOR)).toHaveLength(0);
  });

  test('shows a tick and no percentage in a finished step', async () => {
    const card = await renderPixels({steps: [buildCardStep({progress: 100})]});

    expect(card.findPixels(sky.ring, STEP_RING_INTERIOR)).not.toHaveLength(0);
    expect(card.findPixels(sky.text, STEP_RING_INTERIOR)).toHaveLength(0);
  });
});

describe('themes', () => {
  test.each(CARD_THEME_IDS)('paints the colours of %s', async themeId => {
    const theme = cardThemes[themeId];

    const card = await renderPixels({themeId, progress: 50});

    expect(card.getColor(0, 0)).toBe(theme.backgroundStart);
    expect(card.getColor(1079, 1079)).toBe(theme.backgroundEnd);
    expect(card.getColor(70, OVERALL_RING.y)).toBe(theme.panel);
    expect(getRingColor(card, OVERALL_RING, 25)).toBe(theme.ring);
    expect(getRingColor(card, OVERALL_RING, 75)).toBe(theme.ringTrack);
    expect(card.findPixels(theme.text, STEP_RING_INTERIOR)).not.toHaveLength(0);
  });
});

describe('mascot', () => {
  const getMascotCoverage = card =>
    1 -
    card.findPixels(sky.panel, MASCOT_RECT).length /
      (MASCOT_RECT.width * MASCOT_RECT.height);

  test('draws the mascot at the right of the overview panel', async () => {
    const card = await renderPixels({mascotTrigger: 'onTrack'});

    expect(getMascotCoverage(card)).toBeGreaterThan(0.2);
  });

  test('draws a different pose for each trigger', async () => {
    const variants = Object.keys(mascotAnimations).map(mascotTrigger => ({
      mascotTrigger,
    }));

    expect(await countDistinctCards(variants)).toBe(variants.length);
  });

  test('omits the mascot when mascotTrigger is null', async () => {
    const card = await renderPixels({
      mascotTrigger: null,
      countdowns: [{label: '', value: ''}],
    });

    expect(getMascotCoverage(card)).toBeCloseTo(0);
  });

  test('centres the ring and the countdowns when there is no mascot', async () => {
    const card = await renderPixels({mascotTrigger: null, progress: 0});

    const {left} = getHorizontalExtent(
      card.findPixels(sky.ringTrack, OVERVIEW_INTERIOR),
    );
    const {right} = getHorizontalExtent(
      card.findPixels(sky.text, OVERVIEW_INTERIOR),
    );
    expect(Math.abs((left + right) / 2 - 540)).toBeLessThan(6);
  });

  test.each([
    '3 days ago',
    'Finished!',
    'あと124日',
    '1,234 days',
    '1,234 days ago',
  ])('keeps the countdown "%s" left of the mascot', async value => {
    const card = await renderPixels({countdowns: [{label: 'Event', value}]});

    const {right} = getHorizontalExtent(
      card.findPixels(sky.text, OVERVIEW_INTERIOR),
    );
    expect(right).toBeGreaterThan(OVERALL_RING.x + OVERALL_RING.radius);
    expect(right).toBeLessThan(MASCOT_RECT.x);
  });
});

describe('text', () => {
  test.each([...'夏の新刊🌻'])(
    'draws the glyph %s of 夏の新刊🌻',
    async glyph => {
      const variants = [glyph, MISSING_GLYPH].map(replacement => ({
        heading: '夏の新刊🌻'.replace(glyph, replacement),
      }));

      expect(await countDistinctCards(variants)).toBe(2);
    },
  );

  test.each(['<b>', '&', '</b>', '{{count}}', '$t(x)', "';", '--'])(
    'draws %s in a heading literally',
    async fragment => {
      const heading = "<b>A&B</b> {{count}} $t(x) '; --";
      const variants = [{heading}, {heading: heading.replace(fragment, '')}];

      expect(await countDistinctCards(variants)).toBe(2);
    },
  );

  test.each([
    ['夏', '冬'],
    ['W', 'M'],
    ['🌻', '🌷'],
  ])(
    'draws the last character of a heading of 60 × %s',
    async (character, otherCharacter) => {
      const variants = [
        {heading: character.repeat(60)},
        {heading: character.repeat(59) + otherCharacter},
      ];

      expect(await countDistinctCards(variants)).toBe(2);
    },
  );

  test('draws line breaks in a heading as spaces', async () => {
    const variants = [{heading: 'A\nB\r\nC'}, {heading: 'A B C'}];

    expect(await countDistinctCards(variants)).toBe(1);
  });

  test('truncates a step name that exceeds two lines', async () => {
    const variants = ['夏', '冬'].map(lastCharacter => ({
      steps: Array(5).fill(
        buildCardStep({name: '描'.repeat(29) + lastCharacter}),
      ),
    }));

    expect(await countDistinctCards(variants)).toBe(1);
  });

  test.each([
    ['dateText', {dateText: '23 May 2025'}],
    [
      'a countdown label',
      {countdowns: [{label: 'Event in', value: '19 days'}]},
    ],
    ['a step name', {steps: [buildCardStep({name: 'Inking'})]}],
    ['appName', {appName: 'しめペン'}],
  ])('draws %s', async (_, overrides) => {
    expect(await countDistinctCards([{}, overrides])).toBe(2);
  });

  test('draws the second countdown', async () => {
    const variants = ['31 days', '32 days'].map(value => ({
      countdowns: [
        {label: 'Submission in', value: '19 days'},
        {label: 'Event in', value},
      ],
    }));

    expect(await countDistinctCards(variants)).toBe(2);
  });

  test('draws pagesText', async () => {
    const variants = ['18 / 32', '19 / 32'].map(pagesText => ({
      steps: [buildCardStep({pagesText})],
    }));

    expect(await countDistinctCards(variants)).toBe(2);
  });
});
