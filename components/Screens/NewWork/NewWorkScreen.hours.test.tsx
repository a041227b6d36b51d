import {screen} from '@testing-library/react-native';
import {buildStep, buildWork} from '../../../test/builders';
import {pressAndroidBack, renderApp} from '../../../test/renderApp';
import {
  getAlert,
  getButton,
  listLabels,
  openPlanPage,
  pressButton,
  toggleSwitch,
  typeDuration,
  typeText,
} from '../../../test/userActions';

const planComic = async (app, {submissionDate, pageCountText = '32'}) => {
  await openPlanPage(app, {
    title: 'Night Train',
    category: 'Comic',
    submissionDate,
  });
  await toggleSwitch('Plan by pages and hours');
  await typeText('Interior pages', pageCountText);
};

const planGoods = async (app, {submissionDate}) => {
  await openPlanPage(app, {category: 'Goods', submissionDate});
  await toggleSwitch('Plan by pages and hours');
};

test('says when to start a 32-page comic and how many hours it needs', async () => {
  const app = await renderApp();

  await planComic(app, {submissionDate: '2025-07-29'});

  expect(screen.getByText('Start by Mon, May 26')).toBeOnTheScreen();
  expect(screen.getByText(/It needs 179 h/)).toBeOnTheScreen();
});

test('creates the steps on the days that their hours fill', async () => {
  const app = await renderApp();
  await planComic(app, {submissionDate: '2025-07-29'});

  await pressButton('Create');

  expect(listLabels('button', /, 0%/)).toEqual([
    'Storyboard, May 26 – Jun 1 · 0/32 pages, 0%',
    'Pencils, Jun 1 – 18 · 0/32 pages, 0%',
    'Inking, Jun 18 – Jul 11 · 0/32 pages, 0%',
    'Tones, Jul 11 – 27 · 0/32 pages, 0%',
    'Print files, Jul 27, 0%',
  ]);
});

test('says how many hours are missing', async () => {
  const app = await renderApp();

  await planComic(app, {submissionDate: '2025-06-10'});

  expect(getAlert()).toHaveTextContent(/^65 h short/);
});

test('plans goods before an earlier comic takes the hours', async () => {
  const app = await renderApp();
  await planComic(app, {submissionDate: '2025-07-29'});
  await pressButton('Create');
  await pressButton('Back');

  await planGoods(app, {submissionDate: '2025-07-10'});

  expect(screen.getByText('Start by Fri, May 23')).toBeOnTheScreen();
});

test('names the work that takes the missing hours', async () => {
  const comic = buildWork({
    title: 'Night Train',
    planningMode: 'hours',
    submissionDate: '2025-06-10',
    steps: [buildStep({estimate: {unit: 'total', minutes: 179 * 60}})],
  });
  const app = await renderApp({works: [comic]});

  await planGoods(app, {submissionDate: '2025-06-01'});

  expect(getAlert()).toHaveTextContent(
    /^13 h short.*“Night Train” takes hours/,
  );
});

test.each(['0', '501', '3x'])(
  'rejects the page count %j inline',
  async pageCountText => {
    const app = await renderApp();

    await planComic(app, {submissionDate: '2025-07-29', pageCountText});

    expect(getAlert()).toHaveTextContent('Enter a whole number from 1 to 500.');
    expect(getButton('Create')).toBeDisabled();
  },
);

test('accepts a page count in full-width digits', async () => {
  const app = await renderApp();

  await planComic(app, {submissionDate: '2025-07-29', pageCountText: '３２'});

  expect(screen.getByText(/It needs 179 h/)).toBeOnTheScreen();
});

test('recomputes the total from an edited estimate', async () => {
  const app = await renderApp();
  await planComic(app, {submissionDate: '2025-07-29'});

  await typeDuration('Inking estimate, 2 h', {hours: '1', minutes: '0'});

  expect(screen.getByText(/It needs 147 h/)).toBeOnTheScreen();
});

test('keeps the form while the user edits the working hours', async () => {
  const app = await renderApp();
  await planComic(app, {submissionDate: '2025-06-10'});

  await pressButton('Working hours');
  await pressButton('Increase Sunday');
  await pressAndroidBack();

  // Six Sundays gain half an hour each.
  expect(getAlert()).toHaveTextContent(/^62 h short/);
});
