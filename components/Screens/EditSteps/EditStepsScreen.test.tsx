import {buildStep, buildWork} from '../../../test/builders';
import {
  getAlert,
  getRingProgress,
  listLabels,
  pressButton,
  renderWorkDetail,
  runAccessibilityAction,
  typeText,
} from '../../../test/userActions';

const work = buildWork({
  submissionDate: '2025-06-10',
  bufferDays: 2,
  steps: [
    buildStep({
      name: 'Inking',
      weightDays: 5,
      startDate: '2025-05-11',
      endDate: '2025-05-15',
      progress: 60,
    }),
    buildStep({
      name: 'Tones',
      weightDays: 5,
      startDate: '2025-05-16',
      endDate: '2025-05-20',
    }),
  ],
});

const renderEditSteps = async (options?) => {
  const app = await renderWorkDetail(work, options);
  await pressButton('Edit steps');
  return app;
};

const saveWithoutReschedule = async () => {
  await pressButton('Save');
  await pressButton('Keep dates');
};

const listTimelineSteps = () => listLabels('button', /, \d+%/);

test('renames a step and keeps its dates and progress', async () => {
  await renderEditSteps();

  await typeText('Step 1 name', 'Brush work');
  await pressButton('Save');

  expect(listTimelineSteps()[0]).toBe('Brush work, May 11 – 15, 60%');
});

test('reweights the overall progress', async () => {
  await renderEditSteps();

  await typeText('Tones days', '10');
  await saveWithoutReschedule();

  expect(getRingProgress('Overall progress')).toBe(20);
});

test('reorders the steps and keeps their dates', async () => {
  await renderEditSteps();

  await runAccessibilityAction('Reorder Tones', 'Move up');
  await saveWithoutReschedule();

  expect(listTimelineSteps()).toEqual([
    'Tones, May 16 – 20, 0%',
    'Inking, May 11 – 15, 60%',
  ]);
});

test('removes a step and keeps the other dates', async () => {
  await renderEditSteps();

  await pressButton('Remove Inking');
  await saveWithoutReschedule();

  expect(listTimelineSteps()).toEqual(['Tones, May 16 – 20, 0%']);
});

test.each([
  ['the working end', '2025-05-01', /^Cover, Jun 8,/],
  ['today when that is later', '2025-06-09', /^Cover, Jun 9,/],
])('dates a new step %s', async (_, today, expectedLabel) => {
  await renderEditSteps({today});

  await pressButton('Add step');
  await typeText('Step 3 name', 'Cover');
  await saveWithoutReschedule();

  expect(listTimelineSteps()[2]).toMatch(expectedLabel);
});

test('does not save a step without a name', async () => {
  const app = await renderEditSteps();

  await pressButton('Add step');
  await pressButton('Save');

  expect(getAlert()).toHaveTextContent('This can’t be left blank.');
  expect(app.database.getWriteCount()).toBe(0);
});
