import {screen} from '@testing-library/react-native';
import {
  buildDeadline,
  buildFinishedPages,
  buildStep,
  buildWork,
} from '../../../test/builders';
import {
  getAlert,
  getButton,
  getHeading,
  pickValue,
  pressButton,
  pressRadio,
  renderWorkDetail,
  selectMenuAction,
  toggleSwitch,
  typeText,
} from '../../../test/userActions';

const renderEditWork = async (work, options?) => {
  const app = await renderWorkDetail(work, options);
  await selectMenuAction('Edit work');
  return app;
};

test('saves the trimmed title, the category and the colour', async () => {
  const app = await renderEditWork(buildWork());

  await typeText('Title', '  Winter Book ');
  await pressRadio('Goods');
  await pressRadio('Teal');
  await pressButton('Save');

  expect(app.database.getRecords().works).toMatchObject([
    {title: 'Winter Book', category: 'goods', colorId: 'teal'},
  ]);
});

test('renames a work whose submission date has passed', async () => {
  await renderEditWork(buildWork({submissionDate: '2025-06-10'}), {
    today: '2025-06-20',
  });

  await typeText('Title', 'Late Book');
  await pressButton('Save');

  expect(getHeading('Late Book')).toBeOnTheScreen();
});

test('does not save an event before a printer deadline', async () => {
  const deadlines = [
    buildDeadline({date: '2025-06-10', isTarget: true}),
    buildDeadline({date: '2025-06-13'}),
  ];
  const app = await renderEditWork(buildWork({deadlines}));

  await pickValue(app, 'Event date', '2025-06-12');
  await pressButton('Save');

  expect(getAlert()).toHaveTextContent(
    /printer deadline\. Pick Jun 13 or later/,
  );
  expect(app.database.getWriteCount()).toBe(0);
});

describe('a schedule change', () => {
  const work = buildWork({
    submissionDate: '2025-06-10',
    bufferDays: 2,
    steps: [
      buildStep({
        name: 'Inking',
        weightDays: 10,
        startDate: '2025-05-30',
        endDate: '2025-06-08',
      }),
    ],
  });

  test('leaves the step dates when Reschedule is declined', async () => {
    const app = await renderEditWork(work);
    await pickValue(app, 'Submission date', '2025-06-20');

    await pressButton('Save');
    await pressButton('Keep dates');

    expect(screen.getByLabelText(/^Submission, Jun 20/)).toBeOnTheScreen();
    expect(getButton('Inking')).toHaveAccessibleName(/May 30 – Jun 8/);
  });

  test('previews the new dates when Reschedule is accepted', async () => {
    await renderEditWork(work);
    await pressButton('Increase Buffer days');

    await pressButton('Save');
    await pressButton('Reschedule');

    expect(
      screen.getByLabelText('Inking, May 30 – Jun 8 becomes May 29 – Jun 7'),
    ).toBeOnTheScreen();
  });
});

describe('pages', () => {
  const estimate = {unit: 'page', minutes: 30};
  const pagedWork = buildWork({
    planningMode: 'hours',
    pageCount: 20,
    steps: [
      buildStep({
        name: 'Inking',
        estimate,
        progress: 50,
        finishedPages: buildFinishedPages(10),
      }),
    ],
  });

  test('switching to hour mode turns the progress into pages', async () => {
    await renderEditWork(
      buildWork({steps: [buildStep({name: 'Inking', estimate, progress: 50})]}),
    );

    await toggleSwitch('Plan by pages and hours');
    await typeText('Interior pages', '20');
    await pressButton('Save');
    await pressButton('Keep dates');

    expect(getButton('Inking')).toHaveAccessibleName(/10\/20 pages, 50%/);
  });

  test('switching to day mode keeps the progress', async () => {
    await renderEditWork(pagedWork);

    await toggleSwitch('Plan by pages and hours');
    await pressButton('Save');
    await pressButton('Keep dates');

    expect(getButton('Inking')).toHaveAccessibleName(/May 1 – 10, 50%/);
  });

  test('a page count below a finished page is not saved unconfirmed', async () => {
    const app = await renderEditWork(pagedWork);

    await typeText('Interior pages', '9');
    await pressButton('Save');
    await pressButton('Cancel');

    expect(getHeading('Edit work')).toBeOnTheScreen();
    expect(app.database.getWriteCount()).toBe(0);
  });

  test('a confirmed lower page count removes the later pages', async () => {
    await renderEditWork(pagedWork);

    await typeText('Interior pages', '9');
    await pressButton('Save');
    await pressButton('Remove');

    expect(getButton('Inking')).toHaveAccessibleName(/9\/9 pages, 100%/);
  });
});
