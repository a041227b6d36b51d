import {screen} from '@testing-library/react-native';
import {buildDeadline, buildWork} from '../../../test/builders';
import {
  getAlert,
  getButton,
  getControl,
  listLabels,
  pickValue,
  pressButton,
  pressRadio,
  renderWorkDetail,
  selectMenuAction,
} from '../../../test/userActions';

const regular = buildDeadline({
  name: 'Regular',
  date: '2025-06-10',
  isTarget: true,
});
const surcharge = buildDeadline({name: 'Surcharge', date: '2025-06-13'});

const renderDeadlines = async (deadlines, options?) => {
  const app = await renderWorkDetail(
    buildWork({
      submissionDate: '2025-06-10',
      eventDate: '2025-06-15',
      deadlines,
    }),
    options,
  );
  await selectMenuAction('Printer deadlines');
  return app;
};

test('suggests the usual names that are still unused', async () => {
  await renderDeadlines([regular]);

  expect(listLabels('button', /^Add /)).toEqual([
    'Add “Early bird”',
    'Add “Surcharge”',
    'Add another deadline',
  ]);
});

test('shows the first deadline on the timeline as the target, with its cut-off', async () => {
  const app = await renderDeadlines([]);

  await pressButton('Add “Early bird”');
  await pickValue(app, 'Cut-off time', '10:30');
  await pressButton('Save');

  expect(getButton('Early bird, Jun 10, 10:30 · Target')).toBeOnTheScreen();
});

test('takes the submission date from a new target', async () => {
  await renderDeadlines([regular, surcharge]);

  await pressRadio('Target, Surcharge');
  await pressButton('Save');
  await pressButton('Keep dates');

  expect(screen.getByLabelText(/^Submission, Jun 13/)).toBeOnTheScreen();
});

test('passes the target on when it is removed', async () => {
  await renderDeadlines([regular, surcharge]);

  await pressButton('Remove Regular');

  expect(getControl('radio', 'Target, Surcharge')).toBeChecked();
});

test('keeps the submission date when the only deadline is removed', async () => {
  await renderDeadlines([regular]);

  await pressButton('Remove Regular');
  await pressButton('Save');

  expect(getButton(/^Submit to the printer, Jun 10/)).toBeOnTheScreen();
});

test.each([
  ['after the event', '2025-06-16', /after the event\. Pick Jun 15 or earlier/],
  ['in the past', '2025-04-30', /in the past\. Pick May 1 or later/],
])('does not save a target %s', async (_, date, expectedError) => {
  const app = await renderDeadlines([regular]);

  await pickValue(app, 'Date', date);
  await pressButton('Save');

  expect(getAlert()).toHaveTextContent(expectedError);
  expect(app.database.getWriteCount()).toBe(0);
});

test('does not save a deadline without a name', async () => {
  const app = await renderDeadlines([]);

  await pressButton('Add another deadline');
  await pressButton('Save');

  expect(getAlert()).toHaveTextContent('This can’t be left blank.');
  expect(app.database.getWriteCount()).toBe(0);
});

test('offers no sixth deadline', async () => {
  await renderDeadlines([regular, buildDeadline(), buildDeadline(), surcharge]);

  await pressButton('Add another deadline');

  expect(
    screen.getByText('A work can have up to 5 deadlines.'),
  ).toBeOnTheScreen();
  expect(listLabels('button', /^Add /)).toEqual([]);
});

test('moves the on-the-day reminder to the evening before a morning cut-off', async () => {
  const app = await renderDeadlines([regular], {
    settings: {reminderEnabled: true, reminderTime: '09:00'},
  });

  await pickValue(app, 'Cut-off time', '10:00');
  await pressButton('Save');

  expect(app.reminders.getNotifications()).toContainEqual(
    expect.objectContaining({
      timestamp: new Date('2025-06-09T20:00').getTime(),
      body: 'Submission is tomorrow. The cut-off is 10:00.',
    }),
  );
});
