import {screen} from '@testing-library/react-native';
import * as progressRingModule from '../../Common/ProgressRing';
import {buildStep, buildWork} from '../../../test/builders';
import {renderApp} from '../../../test/renderApp';
import {
  getButton,
  getHeading,
  getRingProgress,
  getToast,
  listLabels,
  listMascotImages,
  listMessageTriggers,
  openTab,
  pressButton,
  queryButton,
} from '../../../test/userActions';

const buildSingleStepWork = (title, stepFields, workFields = {}) =>
  buildWork({title, steps: [buildStep(stepFields)], ...workFields});

const getMascotText = () => screen.getByTestId('mascot-message').props.children;

describe('the Today list', () => {
  test('holds the current and overdue steps of active works, by end date', async () => {
    await renderApp({
      today: '2025-05-05',
      works: [
        buildSingleStepWork('Book A', {
          name: 'Current',
          endDate: '2025-05-08',
          progress: 60,
        }),
        buildSingleStepWork('Book B', {name: 'Overdue', endDate: '2025-05-04'}),
        buildSingleStepWork('Book C', {name: 'Ending', endDate: '2025-05-05'}),
        buildSingleStepWork('Book D', {
          name: 'Upcoming',
          startDate: '2025-05-06',
        }),
        buildSingleStepWork('Book E', {name: 'Finished', progress: 100}),
        buildSingleStepWork('Book F', {name: 'Archived'}, {status: 'archived'}),
      ],
    });

    expect(listLabels('button', /^\w+, Book ., \d+%/)).toEqual([
      'Overdue, Book B, 0%, 1 day overdue',
      'Ending, Book C, 0%, Due today',
      'Current, Book A, 60%, 3 days left',
    ]);
  });

  test('shows the next upcoming step when nothing is due', async () => {
    const steps = [
      buildStep({name: 'Tones', startDate: '2025-05-09'}),
      buildStep({name: 'Inking', startDate: '2025-05-06'}),
    ];

    await renderApp({today: '2025-05-01', works: [buildWork({steps})]});

    expect(getHeading('Nothing due today')).toBeOnTheScreen();
    expect(getButton('Inking')).toHaveAccessibleName(/Starts in 5 days/);
    expect(queryButton('Tones')).toBeNull();
  });

  test('omits "first" from the invitation when only inactive works exist', async () => {
    await renderApp({works: [buildWork({status: 'archived'})]});

    expect(listMessageTriggers()).toEqual(['noWork']);
    expect(listLabels('button')).toEqual(['Create a work']);
  });
});

describe('the +5% button', () => {
  test('raises the progress in one write', async () => {
    const app = await renderApp({
      works: [buildSingleStepWork('Book', {name: 'Inking', progress: 40})],
    });

    await pressButton('+5%');

    expect(getRingProgress('Inking')).toBe(45);
    expect(app.database.getWriteCount()).toBe(1);
  });

  test('keeps the progress and shows an error when the write fails', async () => {
    const app = await renderApp({
      works: [buildSingleStepWork('Book', {name: 'Inking', progress: 40})],
    });
    app.database.failNextWrite();

    await pressButton('+5%');

    expect(getToast()).toHaveTextContent(/Couldn’t save/);
    expect(getRingProgress('Inking')).toBe(40);
  });

  test('can be undone when it finishes the step', async () => {
    await renderApp({
      works: [buildSingleStepWork('Book', {name: 'Inking', progress: 95})],
    });
    await pressButton('+5%');

    await pressButton('Undo');

    expect(getRingProgress('Inking')).toBe(95);
  });

  test('offers Mark complete after the last step, and leaves the work active', async () => {
    const app = await renderApp({
      works: [buildSingleStepWork('Book', {progress: 95})],
    });

    await pressButton('+5%');

    expect(getButton('Mark complete')).toBeOnTheScreen();
    expect(app.database.getRecords().works[0].status).toBe('active');
  });

  test('re-renders no row of another work', async () => {
    // Every row draws a ring that is labelled with its step or work.
    const ringSpy = jest.spyOn(progressRingModule, 'ProgressRing');
    await renderApp({
      works: [
        buildSingleStepWork('Book', {name: 'Inking'}),
        buildSingleStepWork('Keyring', {name: 'Design'}),
      ],
    });
    await openTab('Works');
    await openTab('Today');
    ringSpy.mockClear();

    await pressButton('+5%, Inking, Book');

    const renderedLabels = ringSpy.mock.calls.map(([props]) => props.label);
    expect(new Set(renderedLabels)).toEqual(new Set(['Inking', 'Book']));
  });
});

describe('the active works', () => {
  test('count down to submission, soonest first', async () => {
    await renderApp({
      today: '2025-05-12',
      works: [
        buildWork({title: 'Book A', submissionDate: '2025-05-20'}),
        buildWork({title: 'Book B', submissionDate: '2025-05-12'}),
        buildWork({title: 'Book C', submissionDate: '2025-05-11'}),
      ],
    });

    expect(listLabels('button', /^Book ., \d+%/)).toEqual([
      'Book C, 0%, Past deadline, Behind',
      'Book B, 0%, Due today, Behind',
      'Book A, 0%, 8 days left, Behind',
    ]);
  });

  test('open Work Detail', async () => {
    await renderApp({works: [buildWork({title: 'Book'})]});

    await pressButton(/^Book, 0%/);

    expect(getHeading('Book')).toBeOnTheScreen();
  });

  test('lead to Reschedule in one tap when behind', async () => {
    await renderApp({
      today: '2025-05-12',
      works: [buildSingleStepWork('Book', {endDate: '2025-05-10'})],
    });

    await pressButton('Reschedule');

    expect(getHeading('Reschedule')).toBeOnTheScreen();
  });
});

describe('the mascot', () => {
  const tenDays = {startDate: '2025-05-01', endDate: '2025-05-10'};

  test.each([
    ['onTrack', 'on the first day', '2025-05-01', 0],
    ['onTrack', '15 points below the expected progress', '2025-05-06', 35],
    ['behind', '20 points below the expected progress', '2025-05-06', 30],
    ['dueToday', 'on the last day', '2025-05-10', 90],
    [
      'behind',
      'far below the expected progress on the last day',
      '2025-05-10',
      10,
    ],
  ])('is %s %s', async (expectedTrigger, _, today, progress) => {
    await renderApp({
      today,
      works: [buildSingleStepWork('Book', {...tenDays, progress})],
    });

    expect(listMessageTriggers()).toEqual([expectedTrigger]);
  });

  test('keeps its message when the screen re-renders', async () => {
    await renderApp({works: [buildWork()]});
    const initialText = getMascotText();

    await pressButton('+5%');

    expect(getMascotText()).toBe(initialText);
  });

  test('picks a different message when Today regains focus', async () => {
    await renderApp({works: [buildWork()]});
    const initialText = getMascotText();

    await openTab('Templates');
    await openTab('Today');

    expect(listMessageTriggers()).toEqual(['onTrack']);
    expect(getMascotText()).not.toBe(initialText);
  });

  test('changes its message as soon as the user catches up', async () => {
    await renderApp({
      today: '2025-05-06',
      works: [buildSingleStepWork('Book', {...tenDays, progress: 30})],
    });

    await pressButton('+5%');

    expect(listMessageTriggers()).toEqual(['onTrack']);
  });
});

describe('with the mascot off', () => {
  const settings = {mascotEnabled: false};

  test('the empty state has plain text', async () => {
    await renderApp({settings});

    expect(getHeading('No active works')).toBeOnTheScreen();
    expect(listMascotImages()).toHaveLength(0);
  });

  test('the step-done toast has plain text', async () => {
    await renderApp({
      settings,
      works: [buildSingleStepWork('Book', {progress: 95})],
    });

    await pressButton('+5%');

    expect(getToast()).toHaveTextContent(/^Step done/);
    expect(listMascotImages()).toHaveLength(0);
  });
});
