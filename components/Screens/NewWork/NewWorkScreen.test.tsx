import {screen} from '@testing-library/react-native';
import {
  pressAndroidBack,
  renderApp,
  restartApp,
  returnToForeground,
} from '../../../test/renderApp';
import {
  getAlert,
  getButton,
  getControl,
  getHeading,
  getToast,
  openDatesPage,
  openPlanPage,
  pickValue,
  pressButton,
  queryButton,
  typeText,
} from '../../../test/userActions';

describe('page 1', () => {
  test.each([
    ['a blank title', ' \u3000 ', 'This can’t be left blank.'],
    ['61 characters', 'あ'.repeat(61), 'Use 60 characters or fewer.'],
  ])('rejects %s inline', async (_, title, expectedError) => {
    await renderApp();
    await pressButton('Create your first work');

    await typeText('Title', title);

    expect(getAlert()).toHaveTextContent(expectedError);
    expect(getButton('Next')).toBeDisabled();
  });

  test('starts with Next disabled and no error', async () => {
    await renderApp();

    await pressButton('Create your first work');

    expect(getButton('Next')).toBeDisabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('lets an IME composition exceed the limit until it is converted', async () => {
    const prefix = 'あ'.repeat(58);
    await renderApp();
    await pressButton('Create your first work');

    await typeText('Title', `${prefix}にゅうこう`);
    // The native field cuts a composition off at maxLength.
    expect(screen.getByLabelText('Title')).not.toHaveProp('maxLength');
    expect(screen.getByText('63 / 60')).toBeOnTheScreen();

    await typeText('Title', `${prefix}入稿`);
    expect(getButton('Next')).toBeEnabled();
  });
});

describe('page 2', () => {
  test('requires a submission date', async () => {
    await renderApp();

    await openDatesPage();

    expect(getButton('Next')).toBeDisabled();
  });

  test('rejects a start after the submission date inline', async () => {
    const app = await renderApp();
    await openDatesPage();

    await pickValue(app, 'Submission date', '2025-06-10');
    await pickValue(app, 'Start date', '2025-06-11');

    expect(getAlert()).toHaveTextContent(
      'The start can’t be after the submission date, Jun 10.',
    );
    expect(getButton('Next')).toBeDisabled();
  });

  test('continues once an invalid event date is cleared', async () => {
    const app = await renderApp();
    await openDatesPage();
    await pickValue(app, 'Submission date', '2025-06-10');
    await pickValue(app, 'Event date', '2025-06-09');

    await pressButton('Clear Event date');

    expect(getButton('Next')).toBeEnabled();
  });

  test('moves the working end with the buffer days', async () => {
    const app = await renderApp();
    await openDatesPage();
    await pickValue(app, 'Submission date', '2025-06-10');

    await pressButton('Increase Buffer days');

    expect(screen.getByText('Finish by Sat, Jun 7')).toBeOnTheScreen();
  });
});

describe('page 3', () => {
  test('previews the template that the category suggests', async () => {
    const app = await renderApp();

    await openPlanPage(app, {category: 'Comic', submissionDate: '2025-06-10'});

    expect(getControl('radio', 'Monochrome comic')).toBeChecked();
    expect(screen.getByLabelText('Tones, May 30 – Jun 5')).toBeOnTheScreen();
  });

  test('clears the compression warning with one tap on the buffer days', async () => {
    const app = await renderApp();
    await openPlanPage(app, {submissionDate: '2025-06-03'});
    expect(
      screen.getByText('34 days of work have to fit into 32.'),
    ).toBeOnTheScreen();

    await pressButton('Use the 2 buffer days');

    expect(screen.queryByText(/have to fit into/)).toBeNull();
    expect(screen.getByLabelText('Print files, Jun 1 – 3')).toBeOnTheScreen();
  });

  test('puts every step on today, with an alert, when the submission is today', async () => {
    const app = await renderApp({today: '2025-05-01'});

    await openPlanPage(app, {submissionDate: '2025-05-01'});

    expect(getAlert()).toHaveTextContent(/4 steps have to fit into 1 day\./);
    expect(screen.getAllByLabelText(/, May 1$/)).toHaveLength(4);
  });

  test('marks the steps that a past start date makes overdue', async () => {
    const app = await renderApp({today: '2025-05-14'});
    await openDatesPage();
    await pickValue(app, 'Submission date', '2025-06-10');
    await pickValue(app, 'Start date', '2025-05-01');

    await pressButton('Next');

    expect(screen.getByLabelText(/Already overdue/)).toHaveTextContent(
      /^Storyboard/,
    );
  });

  test('disables Create when the submission date passes while it is open', async () => {
    const app = await renderApp({today: '2025-05-01'});
    await openPlanPage(app, {submissionDate: '2025-05-01'});

    app.clock.setNow('2025-05-02');
    await returnToForeground();

    expect(getAlert()).toHaveTextContent(/can’t be in the past/);
    expect(getButton('Create')).toBeDisabled();
  });

  test('saves 59 characters and a family emoji intact', async () => {
    const title = `${'a'.repeat(59)}👨‍👩‍👧‍👦`;
    const app = await renderApp();
    await openPlanPage(app, {title});

    await pressButton('Create');

    expect(getHeading(title)).toBeOnTheScreen();
  });

  test('copies the step names in the current language', async () => {
    const app = await renderApp({language: 'ja'});
    await pressButton('最初の作品を作る');
    await typeText('タイトル', '夏の新刊');
    await pressButton('次へ');
    await pickValue(app, '入稿日', '2025-06-10');
    await pressButton('次へ');

    await pressButton('作成する');

    const [{steps}] = app.database.getRecords().works;
    expect(steps.map(step => step.name)).toEqual([
      'ネーム',
      '線画',
      '着彩',
      '入稿データ',
    ]);
  });
});

describe('Android Back', () => {
  test('returns to the previous page with its values', async () => {
    await renderApp();
    await openDatesPage({title: 'Summer Book'});

    await pressAndroidBack();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Summer Book');
  });

  test('asks before discarding once it has gone back through every page', async () => {
    const app = await renderApp();
    await openPlanPage(app);

    await pressAndroidBack();
    await pressAndroidBack();
    await pressAndroidBack();

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes an untouched wizard', async () => {
    await renderApp();
    await pressButton('Create your first work');

    await pressAndroidBack();

    expect(getHeading('Today')).toBeOnTheScreen();
  });
});

describe('the reminder offer', () => {
  test('turns reminders on, and skips a time that has passed', async () => {
    const app = await renderApp({today: '2025-05-01', time: '15:00'});
    await openPlanPage(app, {
      title: 'Summer Book',
      submissionDate: '2025-05-04',
    });
    await pressButton('Create');

    await pressButton('Turn on');

    expect(getToast()).toHaveTextContent('Reminders are on, at 09:00');
    expect(
      app.reminders
        .getNotifications()
        .filter(({title}) => title === 'Summer Book'),
    ).toMatchObject([{timestamp: new Date('2025-05-04T09:00').getTime()}]);
  });

  test('is not repeated for the second work', async () => {
    const app = await renderApp();
    await openPlanPage(app);
    await pressButton('Create');
    await pressButton('Not now');
    await restartApp(app);

    await openPlanPage(app, {title: 'Second Book'});
    await pressButton('Create');

    expect(getHeading('Second Book')).toBeOnTheScreen();
    expect(queryButton('Turn on')).toBeNull();
  });
});
