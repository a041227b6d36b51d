import {screen} from '@testing-library/react-native';
import {DEFAULT_WORKING_HOURS} from '../../../lib/Domain/workingHours';
import {buildFinishedPages, buildStep, buildWork} from '../../../test/builders';
import {renderApp} from '../../../test/renderApp';
import {
  getButton,
  listMessageTriggers,
  pressButton,
} from '../../../test/userActions';

// Today is Thursday 05-01. It has 2 hours, as does Friday.
const buildComic = (stepFields = {}, workFields = {}) =>
  buildWork({
    title: 'Comic',
    planningMode: 'hours',
    pageCount: 6,
    steps: [
      buildStep({
        name: 'Inking',
        estimate: {unit: 'page', minutes: 30},
        startDate: '2025-05-01',
        endDate: '2025-05-02',
        ...stepFields,
      }),
    ],
    ...workFields,
  });

test('spreads the pages over the step’s days', async () => {
  await renderApp({works: [buildComic()]});

  expect(screen.getByText('0 of 3 pages today')).toBeOnTheScreen();
});

test('shows today’s planned hours against the available ones', async () => {
  await renderApp({works: [buildComic()]});

  expect(screen.getByText('About 1.5 of your 2 hours')).toBeOnTheScreen();
});

test('+1 page counts toward a target that does not move', async () => {
  await renderApp({works: [buildComic()]});

  await pressButton(/^\+1 page/);
  await pressButton(/^\+1 page/);

  expect(screen.getByText('2 of 3 pages today')).toBeOnTheScreen();
});

test('says when the target is met', async () => {
  await renderApp({
    works: [
      buildComic({
        progress: 33,
        finishedPages: buildFinishedPages(2, '2025-05-01'),
      }),
    ],
  });

  await pressButton(/^\+1 page/);

  expect(screen.getByText('Target met: 3 pages')).toBeOnTheScreen();
});

test('limits the target of an overdue step to what today’s hours hold', async () => {
  await renderApp({
    works: [buildComic({startDate: '2025-04-20', endDate: '2025-04-25'})],
  });

  expect(screen.getByText('0 of 4 pages today')).toBeOnTheScreen();
});

test('gives a step with a total estimate a time target', async () => {
  await renderApp({
    works: [
      buildComic({estimate: {unit: 'total', minutes: 120}}, {pageCount: null}),
    ],
  });

  expect(screen.getByText('About 1 h today')).toBeOnTheScreen();
});

test('sets no target on a day off', async () => {
  await renderApp({
    works: [buildComic()],
    workingHours: {
      ...DEFAULT_WORKING_HOURS,
      specialDayMinutes: {'2025-05-01': 0},
    },
  });

  expect(screen.getByText('Day off')).toBeOnTheScreen();
  expect(screen.getByText('No target today')).toBeOnTheScreen();
});

test('shows a shortfall, with the mascot behind, on the work’s first day', async () => {
  await renderApp({
    works: [
      buildComic(
        {},
        {pageCount: 18, submissionDate: '2025-05-02', bufferDays: 0},
      ),
    ],
  });

  expect(getButton('Reschedule, Comic, 5 h short')).toBeOnTheScreen();
  expect(listMessageTriggers()).toEqual(['behind']);
});

test('says that day-mode works are not in the hour total', async () => {
  await renderApp({works: [buildComic(), buildWork({planningMode: 'days'})]});

  expect(
    screen.getByText('Works planned by days aren’t counted in these hours.'),
  ).toBeOnTheScreen();
});

describe('a work that is planned for Sunday 06-08', () => {
  const works = [buildComic({startDate: '2025-06-08', endDate: '2025-06-08'})];

  test('needs no Reschedule while that day has hours', async () => {
    await renderApp({works});

    expect(screen.queryByText('Reschedule')).not.toBeOnTheScreen();
  });

  test('needs an earlier start once that day is a day off', async () => {
    await renderApp({
      works,
      workingHours: {
        ...DEFAULT_WORKING_HOURS,
        specialDayMinutes: {'2025-06-08': 0},
      },
    });

    expect(
      getButton('Reschedule, Comic, Needs an earlier start'),
    ).toBeOnTheScreen();
  });
});
