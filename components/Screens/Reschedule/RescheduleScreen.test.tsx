import {fireEvent, screen} from '@testing-library/react-native';
import {buildDeadline, buildStep, buildWork} from '../../../test/builders';
import {flushUpdates, renderApp} from '../../../test/renderApp';
import {
  getAlert,
  getButton,
  listLabels,
  listMascotImages,
  pickValue,
  pressButton,
  pressRadio,
  renderWorkDetail,
} from '../../../test/userActions';

const renderReschedule = async (work, options?) => {
  const app = await renderWorkDetail(work, options);
  // A schedule notice has a second button with this name.
  fireEvent.press(screen.getAllByRole('button', {name: 'Reschedule'})[0]);
  await flushUpdates();
  return app;
};

const buildDeadlines = (targetDate, laterDate) => [
  buildDeadline({name: 'Regular', date: targetDate, isTarget: true}),
  buildDeadline({name: 'Surcharge', date: laterDate}),
];

describe('a full-colour book on 05-28 with line art at 90%', () => {
  const today = '2025-05-28';
  const steps = [
    ['Storyboard', 7, '2025-05-06', '2025-05-12', 100],
    ['Line art', 10, '2025-05-13', '2025-05-22', 90],
    ['Colouring', 14, '2025-05-23', '2025-06-05', 0],
    ['Print files', 3, '2025-06-06', '2025-06-08', 0],
  ].map(([name, weightDays, startDate, endDate, progress]) =>
    buildStep({name, weightDays, startDate, endDate, progress}),
  );
  const work = buildWork({
    submissionDate: '2025-06-10',
    deadlines: buildDeadlines('2025-06-10', '2025-06-16'),
    steps,
  });

  test('lists each option with its result in days', async () => {
    await renderReschedule(work, {today});

    expect(listLabels('radio')).toEqual([
      'Keep the deadline, Squeeze the remaining steps, 6 days short',
      'Use the 2 buffer days, Finish on submission day, 4 days short',
      'Move to Surcharge, Jun 16, Fits',
      'Pick a new date, Move the submission date',
    ]);
  });

  test('previews the old and new dates of an option without saving', async () => {
    const app = await renderReschedule(work, {today});

    await pressRadio('Move to Surcharge');

    expect(
      screen.getByLabelText('Print files, Jun 6 – 8 becomes Jun 12 – 14'),
    ).toBeOnTheScreen();
    expect(app.database.getWriteCount()).toBe(0);
  });

  test('replans only the open steps, from today', async () => {
    await renderReschedule(work, {today});

    await pressButton('Use this schedule');

    expect(listLabels('button', /, \d+%/)).toEqual([
      'Storyboard, May 6 – 12, 100%, Done',
      'Line art, May 28, 90%, Due today',
      'Colouring, May 29 – Jun 6, 0%',
      'Print files, Jun 7 – 8, 0%',
    ]);
  });

  test('ends on the submission date when it uses the buffer days', async () => {
    await renderReschedule(work, {today});

    await pressRadio('Use the 2 buffer days');
    await pressButton('Use this schedule');

    expect(getButton('Print files, Jun 9 – 10, 0%')).toBeOnTheScreen();
  });

  test('Undo restores the dates and the target', async () => {
    await renderReschedule(work, {today});
    await pressRadio('Move to Surcharge');
    await pressButton('Use this schedule');
    expect(getButton('Surcharge, Jun 16 · Target')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(getButton('Regular, Jun 10 · Target')).toBeOnTheScreen();
    expect(getButton('Print files, Jun 6 – 8, 0%')).toBeOnTheScreen();
  });

  test('explains the shortfall in plain text with the mascot off', async () => {
    await renderReschedule(work, {today, settings: {mascotEnabled: false}});

    expect(
      screen.getByText('The plan is 6 days short for Regular.'),
    ).toBeOnTheScreen();
    expect(listMascotImages()).toHaveLength(0);
  });
});

describe('past the submission date', () => {
  const today = '2025-06-12';
  const work = buildWork({
    submissionDate: '2025-06-10',
    eventDate: '2025-06-25',
    steps: [buildStep({name: 'Inking', weightDays: 5})],
  });

  const pickNewDate = async (app, date) => {
    app.dateTimePicker.open.mockResolvedValueOnce(date);
    await pressRadio('Pick a new date');
  };

  test('asks for a new date first', async () => {
    await renderReschedule(work, {today});

    expect(listLabels('radio')).toEqual([
      'Pick a new date, Move the submission date',
    ]);
    expect(getButton('Use this schedule')).toBeDisabled();
  });

  test('plans back from the picked date', async () => {
    const app = await renderReschedule(work, {today});

    await pickNewDate(app, '2025-06-20');
    await pressButton('Use this schedule');

    expect(getButton('Inking, Jun 14 – 18, 0%')).toBeOnTheScreen();
  });

  test('rejects a date after the event until the event moves too', async () => {
    const app = await renderReschedule(work, {today});

    await pickNewDate(app, '2025-06-26');
    expect(getAlert()).toHaveTextContent(/event can’t be before/);
    expect(getButton('Use this schedule')).toBeDisabled();

    await pickValue(app, 'Event date', '2025-07-01');
    expect(getButton('Use this schedule')).toBeEnabled();
  });
});

describe('20 hours of work with 14 available up to 05-04', () => {
  const buildHourWork = (hours, workFields) =>
    buildWork({
      planningMode: 'hours',
      steps: [
        buildStep({
          estimate: {unit: 'total', minutes: hours * 60},
          endDate: '2025-05-04',
        }),
      ],
      ...workFields,
    });
  const work = buildHourWork(20, {
    submissionDate: '2025-05-06',
    deadlines: buildDeadlines('2025-05-06', '2025-05-09'),
  });

  test('lists each option with its result in hours', async () => {
    await renderReschedule(work);

    expect(listLabels('radio')).toEqual([
      'Keep the deadline, Squeeze the remaining steps, 6 h short',
      'Use the 2 buffer days, Finish on submission day, 2 h short',
      'Add 1.5 h a day, Until May 4, Fits',
      'Move to Surcharge, May 9, Fits',
      'Pick a new date, Move the submission date',
    ]);
  });

  test('keeping the deadline does not hide the shortfall', async () => {
    await renderReschedule(work);

    await pressButton('Use this schedule');

    expect(getAlert()).toHaveTextContent(/^6 h short/);
  });

  test('extra daily time removes the shortfall in one write', async () => {
    const app = await renderReschedule(work);

    await pressRadio('Add 1.5 h a day');
    await pressButton('Use this schedule');

    expect(screen.getByText('On track')).toBeOnTheScreen();
    expect(app.database.getWriteCount()).toBe(1);
  });

  test('Undo takes the extra daily time back', async () => {
    await renderReschedule(work);
    await pressRadio('Add 1.5 h a day');
    await pressButton('Use this schedule');

    await pressButton('Undo');

    expect(getAlert()).toHaveTextContent(/^6 h short/);
  });

  test('warns when an option takes the hours of a later work', async () => {
    const laterWork = buildHourWork(6, {
      title: 'Keyring',
      submissionDate: '2025-05-09',
    });
    await renderApp({works: [work, laterWork]});
    await pressButton('Reschedule');

    await pressRadio('Move to Surcharge');

    expect(
      screen.getByText('This takes hours that “Keyring” needs.'),
    ).toBeOnTheScreen();
  });
});
