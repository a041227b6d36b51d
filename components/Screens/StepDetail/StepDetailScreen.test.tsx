import {fireEvent, screen} from '@testing-library/react-native';
import {buildNote, buildStep, buildWork} from '../../../test/builders';
import {flushUpdates, renderApp} from '../../../test/renderApp';
import {
  getAlert,
  getButton,
  getHeading,
  getRingProgress,
  getToast,
  listLabels,
  pickValue,
  pressButton,
  renderWorkDetail,
  selectMenuAction,
  toggleSwitch,
} from '../../../test/userActions';

const renderStepDetail = async (stepFields = {}, options = {}) => {
  const step = buildStep({
    name: 'Inking',
    startDate: '2025-05-01',
    endDate: '2025-05-10',
    ...stepFields,
  });
  const app = await renderWorkDetail(
    buildWork({submissionDate: '2025-06-10', steps: [step]}),
    options,
  );
  await pressButton('Inking');
  return app;
};

const fireSliderEvent = async (eventName, value) => {
  fireEvent(screen.getByLabelText('Set progress'), eventName, value);
  await flushUpdates();
};

const dragSlider = async values => {
  await fireSliderEvent('slidingStart', values[0]);
  for (const value of values) {
    await fireSliderEvent('valueChange', value);
  }
  await fireSliderEvent('slidingComplete', values.at(-1));
};

describe('the − and + buttons', () => {
  test('− lowers the progress by 5, down to 0', async () => {
    await renderStepDetail({progress: 5});

    await pressButton('Decrease Progress');

    expect(getRingProgress('Progress')).toBe(0);
    expect(getButton('Decrease Progress')).toBeDisabled();
  });

  test('ten taps on + during slow writes raise the progress by 50', async () => {
    const app = await renderStepDetail({progress: 20});
    const resumeWrites = app.database.pauseWrites();

    for (let tapCount = 0; tapCount < 10; tapCount++) {
      await pressButton('Increase Progress');
    }
    resumeWrites();
    await flushUpdates();

    expect(getRingProgress('Progress')).toBe(70);
  });
});

describe('the slider', () => {
  test('moves the ring during a drag', async () => {
    await renderStepDetail({progress: 0});

    await fireSliderEvent('slidingStart', 0);
    await fireSliderEvent('valueChange', 35);

    expect(getRingProgress('Progress')).toBe(35);
  });

  test('saves a drag in one write and recreates no reminder', async () => {
    const app = await renderStepDetail(
      {progress: 0},
      {settings: {reminderEnabled: true}},
    );
    expect(app.reminders.schedule).toHaveBeenCalledTimes(1);

    await dragSlider([0, 25, 50, 75, 95]);

    expect(getRingProgress('Progress')).toBe(95);
    expect(app.database.getWriteCount()).toBe(1);
    expect(app.reminders.schedule).toHaveBeenCalledTimes(1);
  });

  test('saves a screen reader’s adjustment, which has no drag', async () => {
    const app = await renderStepDetail({progress: 0});

    await fireSliderEvent('valueChange', 5);

    expect(app.database.getRecords().works[0].steps[0].progress).toBe(5);
  });

  test('returns to the stored progress when the write fails', async () => {
    const app = await renderStepDetail({progress: 20});
    app.database.failNextWrite();

    await dragSlider([20, 80]);

    expect(getToast()).toHaveTextContent(/Couldn’t save/);
    expect(getRingProgress('Progress')).toBe(20);
  });
});

describe('the Done switch', () => {
  test('sets the progress to 100', async () => {
    await renderStepDetail({progress: 40});

    await toggleSwitch('Done');

    expect(getRingProgress('Progress')).toBe(100);
  });

  test('restores the earlier progress when turned off', async () => {
    await renderStepDetail({progress: 40});
    await toggleSwitch('Done');

    await toggleSwitch('Done');

    expect(getRingProgress('Progress')).toBe(40);
  });

  test('falls back to 95 on a step that was opened as done', async () => {
    const app = await renderStepDetail({progress: 100});

    await toggleSwitch('Done');

    expect(getRingProgress('Progress')).toBe(95);
    expect(app.database.getRecords().works[0].steps[0].doneAt).toBeNull();
  });
});

describe('the dates', () => {
  test('reject an end before the start inline', async () => {
    const app = await renderStepDetail();

    await pickValue(app, 'Ends', '2025-04-30');

    expect(getAlert()).toHaveTextContent(
      'A step can’t end before it starts. Pick May 1 or later.',
    );
    expect(app.database.getWriteCount()).toBe(0);
  });

  test('accept an end after the submission date, with a warning', async () => {
    const app = await renderStepDetail();

    await pickValue(app, 'Ends', '2025-06-11');

    expect(getButton('Ends, Wed, Jun 11')).toBeOnTheScreen();
    expect(
      screen.getByText('This step ends after the submission date, Jun 10.'),
    ).toBeOnTheScreen();
  });

  test('move together when the start passes the end', async () => {
    const app = await renderStepDetail();

    await pickValue(app, 'Starts', '2025-05-12');

    expect(screen.getByText(/^May 12 – 21/)).toBeOnTheScreen();
  });

  test('stay as they were when the write fails', async () => {
    const app = await renderStepDetail();
    app.database.failNextWrite();

    await pickValue(app, 'Ends', '2025-05-20');

    expect(getToast()).toHaveTextContent(/Couldn’t save/);
    expect(getButton('Ends, Sat, May 10')).toBeOnTheScreen();
  });
});

describe('the menu', () => {
  const inking = buildStep({name: 'Inking'});
  const tones = buildStep({
    name: 'Tones',
    startDate: '2025-05-11',
    endDate: '2025-05-20',
  });
  const work = buildWork({title: 'Book', steps: [inking, tones]});

  const deleteInking = async () => {
    await pressButton('Inking');
    await selectMenuAction('Delete step');
    await pressButton('Delete');
  };

  test('leads from a step on Today to its work', async () => {
    await renderApp({works: [work]});
    await pressButton('Inking');

    await selectMenuAction('Open the work');

    expect(getHeading('Book')).toBeOnTheScreen();
  });

  test('deletes the step, and keeps its notes and the other dates', async () => {
    const notes = [
      buildNote({workId: work.id, stepId: inking.id, text: 'Use the G pen'}),
    ];
    await renderWorkDetail(work, {notes});

    await deleteInking();

    expect(listLabels('button', /, 0%/)).toEqual(['Tones, May 11 – 20, 0%']);
    expect(getButton('Use the G pen')).toBeOnTheScreen();
  });

  test('offers Reschedule after a delete', async () => {
    await renderApp({works: [work]});
    await deleteInking();

    await pressButton('Reschedule');

    expect(getHeading('Reschedule')).toBeOnTheScreen();
  });

  test('keeps the step open when the delete fails', async () => {
    const app = await renderApp({works: [work]});
    app.database.failNextWrite();

    await deleteInking();

    expect(getToast()).toHaveTextContent(/Couldn’t delete/);
    expect(getHeading('Inking')).toBeOnTheScreen();
  });

  test('has no delete for the only step of a work', async () => {
    await renderStepDetail();

    await pressButton('More actions');

    expect(listLabels('button')).toEqual([
      'Open the work',
      'Edit steps',
      'Cancel',
    ]);
  });
});
