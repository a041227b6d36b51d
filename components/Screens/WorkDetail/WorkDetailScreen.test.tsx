import {screen} from '@testing-library/react-native';
import {
  buildDeadline,
  buildNote,
  buildStep,
  buildWork,
} from '../../../test/builders';
import {
  getAlert,
  getButton,
  getHeading,
  getRingProgress,
  getToast,
  listLabels,
  listMessageTriggers,
  pressButton,
  queryButton,
  renderWorkDetail,
  selectMenuAction,
} from '../../../test/userActions';

describe('the overview', () => {
  test('shows the dates with their distance from today', async () => {
    await renderWorkDetail(
      buildWork({
        startDate: '2025-05-01',
        submissionDate: '2025-06-10',
        eventDate: '2025-06-15',
      }),
      {today: '2025-05-02'},
    );

    expect(screen.getByLabelText('Start, May 1, 1 day ago')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Submission, Jun 10, In 39 days'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Event, Jun 15, In 44 days'),
    ).toBeOnTheScreen();
  });

  test('warns about a step that ends after the submission date', async () => {
    await renderWorkDetail(
      buildWork({
        submissionDate: '2025-06-10',
        steps: [buildStep({name: 'Inking', endDate: '2025-06-11'})],
      }),
    );

    expect(getButton('Inking')).toHaveTextContent(/Ends after submission/);
  });

  test('shows "Past deadline" when steps are open after the submission date', async () => {
    await renderWorkDetail(buildWork({submissionDate: '2025-06-10'}), {
      today: '2025-06-11',
    });

    expect(screen.getByText('Past deadline')).toBeOnTheScreen();
  });

  test('offers Mark complete in place of Reschedule once every step is done', async () => {
    await renderWorkDetail(buildWork({steps: [buildStep({progress: 100})]}));

    expect(getButton('Mark complete')).toBeOnTheScreen();
    expect(queryButton('Reschedule')).toBeNull();
  });
});

describe('Mark complete', () => {
  const work = buildWork({steps: [buildStep({progress: 40})]});

  test('finishes every step and shows the workDone toast', async () => {
    await renderWorkDetail(work);

    await pressButton('Mark complete');
    await pressButton('Complete');

    expect(getRingProgress('Overall progress')).toBe(100);
    expect(screen.getByText('Complete')).toBeOnTheScreen();
    expect(listMessageTriggers()).toEqual(['workDone']);
  });

  test('changes nothing when the confirmation is cancelled', async () => {
    await renderWorkDetail(work);

    await pressButton('Mark complete');
    await pressButton('Cancel');

    expect(getRingProgress('Overall progress')).toBe(40);
  });

  test('changes nothing and shows an error when the write fails', async () => {
    const app = await renderWorkDetail(work);
    app.database.failNextWrite();

    await pressButton('Mark complete');
    await pressButton('Complete');

    expect(getToast()).toHaveTextContent(/Couldn’t save/);
    expect(getRingProgress('Overall progress')).toBe(40);
  });

  test('cancels the work’s reminders', async () => {
    const app = await renderWorkDetail(
      buildWork({submissionDate: '2025-06-10'}),
      {
        today: '2025-06-05',
        settings: {reminderEnabled: true},
      },
    );
    expect(app.reminders.getNotifications()).not.toEqual([]);

    await selectMenuAction('Mark complete');
    await pressButton('Complete');

    expect(app.reminders.getNotifications()).toEqual([]);
  });
});

describe('the menu', () => {
  test('archives the work', async () => {
    await renderWorkDetail(buildWork());

    await selectMenuAction('Archive');

    expect(screen.getByText('Archived')).toBeOnTheScreen();
  });

  test('restores an archived work', async () => {
    await renderWorkDetail(buildWork({status: 'archived'}));

    await selectMenuAction('Restore');

    expect(screen.getByText('On track')).toBeOnTheScreen();
  });

  test('says what a delete would remove', async () => {
    const work = buildWork({title: 'Book', steps: [buildStep(), buildStep()]});
    await renderWorkDetail(work, {notes: [buildNote({workId: work.id})]});

    await selectMenuAction('Delete');

    expect(
      screen.getByText('“Book”, its 2 steps and 1 note will be gone for good.'),
    ).toBeOnTheScreen();
  });

  test('keeps the work open when the delete fails', async () => {
    const app = await renderWorkDetail(buildWork({title: 'Book'}));
    app.database.failNextWrite();

    await selectMenuAction('Delete');
    await pressButton('Delete');

    expect(getToast()).toHaveTextContent(/Couldn’t delete/);
    expect(getHeading('Book')).toBeOnTheScreen();
  });

  test('suggests no template name for a title that is too long for one', async () => {
    await renderWorkDetail(buildWork({title: 'A'.repeat(41)}));

    await selectMenuAction('Save steps as a template');

    expect(screen.getByText('0 / 40')).toBeOnTheScreen();
  });

  test('saves the steps as a template', async () => {
    const app = await renderWorkDetail(
      buildWork({
        title: 'Book',
        steps: [buildStep({name: 'Inking', weightDays: 8})],
      }),
    );

    await selectMenuAction('Save steps as a template');
    await pressButton('Save');

    expect(app.database.getRecords().templates.at(-1)).toMatchObject({
      name: 'Book',
      steps: [{name: 'Inking', weightDays: 8}],
    });
  });
});

describe('in hour mode', () => {
  // From Thursday 05-01 the days have 2, 2, 5, 5, 2, 2 and 2 hours.
  const buildHourWork = ({hours, endDate = '2025-05-04', ...workFields}) =>
    buildWork({
      planningMode: 'hours',
      steps: [
        buildStep({estimate: {unit: 'total', minutes: hours * 60}, endDate}),
      ],
      ...workFields,
    });

  test('weights the overall ring and the hours left by effort', async () => {
    const steps = [
      buildStep({estimate: {unit: 'total', minutes: 60}, progress: 100}),
      buildStep({estimate: {unit: 'page', minutes: 60}, progress: 0}),
    ];

    await renderWorkDetail(
      buildWork({planningMode: 'hours', pageCount: 9, steps}),
    );

    expect(getRingProgress('Overall progress')).toBe(10);
    expect(screen.getByLabelText('Hours left, 9 h, of 10 h')).toBeOnTheScreen();
  });

  test.each([
    [9, 'May 3, 3 days to spare'],
    [20, 'May 7, 1 day late'],
  ])('forecasts %i hours to finish on %s', async (hours, expectedForecast) => {
    await renderWorkDetail(
      buildHourWork({hours, submissionDate: '2025-05-06'}),
    );

    expect(
      screen.getByLabelText(`Forecast finish, ${expectedForecast}`),
    ).toBeOnTheScreen();
  });

  test('shows the shortfall up to the working end', async () => {
    await renderWorkDetail(
      buildHourWork({hours: 20, submissionDate: '2025-05-06', bufferDays: 2}),
    );

    expect(getAlert()).toHaveTextContent(/^6 h short/);
  });

  test('offers Reschedule when an earlier work takes the hours of the stored dates', async () => {
    const earlierWork = buildHourWork({
      title: 'Keyring',
      hours: 14,
      submissionDate: '2025-05-06',
    });

    await renderWorkDetail(
      buildHourWork({
        hours: 10,
        endDate: '2025-05-04',
        submissionDate: '2025-06-10',
      }),
      {works: [earlierWork]},
    );

    expect(screen.getByText(/The step dates no longer fit/)).toBeOnTheScreen();
  });

  test('says for each printer deadline whether it can be met', async () => {
    const deadlines = [
      buildDeadline({name: 'Plan A', date: '2025-04-30'}),
      buildDeadline({name: 'Plan B', date: '2025-05-06', isTarget: true}),
      buildDeadline({name: 'Plan C', date: '2025-05-07'}),
      buildDeadline({name: 'Plan D', date: '2025-05-09'}),
    ];

    await renderWorkDetail(
      buildHourWork({hours: 20, submissionDate: '2025-05-06', deadlines}),
    );

    expect(listLabels('button', /^Plan /)).toEqual([
      'Plan A, Apr 30, Passed',
      'Plan B, May 6 · Target, 6 h short',
      'Plan C, May 7, Fits with buffer',
      'Plan D, May 9, Fits',
    ]);
  });
});
