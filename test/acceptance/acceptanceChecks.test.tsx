import {screen} from '@testing-library/react-native';
import {cardThemes} from '../../styles/cardThemes';
import {buildNote, buildStep, buildWork} from '../builders';
import {decodePng, loadTestCardResources} from '../cardRenderer';
import {renderApp} from '../renderApp';
import {
  getAlert,
  getButton,
  getControl,
  getHeading,
  getSharedFile,
  getToast,
  listLabels,
  listMascotImages,
  listMessageTriggers,
  openDatesPage,
  openPlanPage,
  openTab,
  pickValue,
  pressButton,
  pressRadio,
  queryButton,
  renderWorkDetail,
  selectMenuAction,
  toggleSwitch,
  typeText,
} from '../userActions';

const STEP_ROW = /, \d+%/;

beforeAll(loadTestCardResources);

test('check 1: a fresh install invites the user to create the first work', async () => {
  await renderApp();

  expect(listMascotImages()).toHaveLength(1);
  expect(listMessageTriggers()).toEqual(['noWork']);
  expect(listLabels('button')).toEqual(['Create your first work']);
});

test('check 2: a full-colour book due 06-10 runs from 05-06 to 06-08', async () => {
  const app = await renderApp({today: '2025-05-01'});

  await openPlanPage(app, {submissionDate: '2025-06-10'});
  await pressRadio('Full-colour book');
  await pressButton('Create');

  expect(listLabels('button', STEP_ROW)).toEqual([
    'Storyboard, May 6 – 12, 0%',
    'Line art, May 13 – 22, 0%',
    'Colouring, May 23 – Jun 5, 0%',
    'Print files, Jun 6 – 8, 0%',
  ]);
});

test('check 3: the same book due 05-11 is compressed and ends on 05-09', async () => {
  const app = await renderApp({today: '2025-05-01'});

  await openPlanPage(app, {submissionDate: '2025-05-11'});
  await pressRadio('Full-colour book');
  await pressButton('Create');

  expect(screen.getByText('Compressed')).toBeOnTheScreen();
  expect(listLabels('button', STEP_ROW)).toEqual([
    'Storyboard, May 1 – 2, 0%, 1 day left',
    'Line art, May 3 – 4, 0%',
    'Colouring, May 5 – 8, 0%',
    'Print files, May 9, 0%',
  ]);
});

test('check 4: an event before the submission date blocks the wizard with an inline error', async () => {
  const app = await renderApp();
  await openDatesPage();

  await pickValue(app, 'Submission date', '2025-06-10');
  await pickValue(app, 'Event date', '2025-06-09');

  expect(getAlert()).toHaveTextContent(
    'The event can’t be before the submission date. Pick Jun 10 or later.',
  );
  expect(getButton('Next')).toBeDisabled();
});

test('check 5: a step set to 100% leaves Today with a stepDone toast', async () => {
  const step = buildStep({
    name: 'Inking',
    startDate: '2025-04-30',
    endDate: '2025-05-10',
  });
  await renderApp({today: '2025-05-01', works: [buildWork({steps: [step]})]});

  await pressButton('Inking');
  await toggleSwitch('Done');
  await pressButton('Back');

  expect(getHeading('Nothing due today')).toBeOnTheScreen();
  expect(queryButton('Inking')).toBeNull();
  expect(getToast()).toHaveTextContent(/Undo/);
  expect(listMessageTriggers()).toContain('stepDone');
});

test('check 6: weights 7 and 3 at 100% and 0% give an overall ring of 70%', async () => {
  const steps = [
    buildStep({weightDays: 7, progress: 100}),
    buildStep({weightDays: 3, progress: 0}),
  ];

  await renderWorkDetail(buildWork({steps}));

  expect(getControl('progressbar', 'Overall progress')).toHaveTextContent(
    '70%',
  );
});

test('check 7: a work made from a custom template has its two steps', async () => {
  const app = await renderApp();
  await openTab('Templates');
  await pressButton('New template');
  await typeText('Name', 'Copy book');
  await typeText('Step 1 name', 'Draw');
  await typeText('Draw days', '5');
  await pressButton('Add step');
  await typeText('Step 2 name', 'Staple');
  await pressButton('Save');

  await openTab('Today');
  await openPlanPage(app, {submissionDate: '2025-06-10'});
  await pressRadio('Copy book');
  await pressButton('Create');

  expect(listLabels('button', STEP_ROW)).toEqual([
    'Draw, Jun 3 – 7, 0%',
    'Staple, Jun 8, 0%',
  ]);
});

test('check 8: a built-in template offers only Duplicate', async () => {
  await renderApp();

  await openTab('Templates');

  expect(listLabels('button')).toEqual([
    'New template',
    'Duplicate Full-colour book',
    'Duplicate Monochrome comic',
    'Duplicate Illustration',
    'Duplicate Goods',
  ]);
});

test('check 9: a deleted work, its steps and its note leave the screens and the export', async () => {
  const keptWork = buildWork({title: 'Kept work'});
  const work = buildWork({
    title: 'Obsolete work',
    steps: [buildStep({name: 'Obsolete step'})],
  });
  const notes = [buildNote({workId: work.id, text: 'Obsolete note'})];
  const app = await renderWorkDetail(work, {works: [keptWork], notes});

  await selectMenuAction('Delete');
  await pressButton('Delete');

  for (const tabName of ['Works', 'Today', 'Calendar']) {
    await openTab(tabName);
    expect(screen.queryAllByText(/Obsolete/)).toHaveLength(0);
  }
  await openTab('Settings');
  await pressButton('Export all data');
  expect(getSharedFile(app).content).toContain('Kept work');
  expect(getSharedFile(app).content).not.toContain('Obsolete');
});

test('check 10: a step past its end at 40% is overdue and the mascot is behind', async () => {
  const step = buildStep({name: 'Inking', endDate: '2025-05-10', progress: 40});

  await renderApp({today: '2025-05-12', works: [buildWork({steps: [step]})]});

  expect(getButton('Inking')).toHaveAccessibleName(/40%, 2 days overdue/);
  expect(listMessageTriggers()).toEqual(['behind']);
});

test('check 11: turning reminders on without permission points to the system settings', async () => {
  const app = await renderApp({permission: 'denied', works: [buildWork()]});
  await openTab('Settings');

  await toggleSwitch('Reminders');

  expect(screen.getByText('Off — allow in system settings')).toBeOnTheScreen();
  expect(getControl('switch', 'Reminders')).not.toBeChecked();
  expect(app.reminders.getNotifications()).toEqual([]);
});

test('check 12: sharing offline passes a PNG with the title and ring to the share sheet', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  const app = await renderWorkDetail(
    buildWork({title: '夏の新刊🌻', steps: [buildStep({progress: 50})]}),
  );
  const renderSpy = jest.spyOn(app.cardRenderer, 'renderCard');

  await pressButton('Share progress');
  await pressButton('Share');

  const {mimeType, content} = getSharedFile(app);
  const card = await decodePng(content);
  const ring = {x: 260, y: 455, radius: 148};
  expect(mimeType).toBe('image/png');
  expect(card).toMatchObject({width: 1080, height: 1080});
  expect(card.getColor(ring.x + ring.radius, ring.y)).toBe(cardThemes.sky.ring);
  expect(card.getColor(ring.x - ring.radius, ring.y)).toBe(
    cardThemes.sky.ringTrack,
  );

  const titleRect = {x: 56, y: 100, width: 968, height: 100};
  expect(renderSpy.mock.lastCall[0].heading).toBe('夏の新刊🌻');
  expect(
    card.findPixels(cardThemes.sky.text, titleRect).length,
  ).toBeGreaterThan(1000);
  expect(fetchSpy).not.toHaveBeenCalled();
});
