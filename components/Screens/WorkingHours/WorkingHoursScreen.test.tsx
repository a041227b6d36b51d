import {screen} from '@testing-library/react-native';
import {DEFAULT_WORKING_HOURS} from '../../../lib/Domain/workingHours';
import {flushUpdates, renderApp} from '../../../test/renderApp';
import {
  getAlert,
  getButton,
  getToast,
  listLabels,
  openTab,
  pickValue,
  pressButton,
  toggleSwitch,
  typeDuration,
} from '../../../test/userActions';

const renderWorkingHours = async (overrides = {}) => {
  const app = await renderApp({
    today: '2025-05-01',
    workingHours: {...DEFAULT_WORKING_HOURS, ...overrides},
  });
  await openTab('Settings');
  await pressButton('Working hours');
  return app;
};

const listSpecialDays = () => listLabels('button', /^\w{3}, \w{3} \d+, /);

describe('a weekday', () => {
  test('adds its change to the weekly total', async () => {
    await renderWorkingHours();

    await pressButton('Increase Monday');
    await pressButton('Back');

    expect(getButton('Working hours, 20.5 h a week')).toBeOnTheScreen();
  });

  test('counts every tap during slow writes', async () => {
    const app = await renderWorkingHours();
    const resumeWrites = app.database.pauseWrites();

    await pressButton('Increase Monday');
    await pressButton('Increase Monday');
    resumeWrites();
    await flushUpdates();

    expect(getButton('Monday, 3 h')).toBeOnTheScreen();
  });

  test('accepts a time in full-width digits', async () => {
    await renderWorkingHours();

    await typeDuration('Monday, 2 h', {hours: '１', minutes: '４５'});

    expect(getButton('Monday, 1 h 45 min')).toBeOnTheScreen();
  });

  test('rejects more than 16 hours inline', async () => {
    await renderWorkingHours();

    await typeDuration('Monday, 2 h', {hours: '16', minutes: '1'});

    expect(getAlert()).toHaveTextContent(/from 0 h to 16 h/);
  });

  test('cannot lose the last hours of the week', async () => {
    await renderWorkingHours({weekdayMinutes: [30, 0, 0, 0, 0, 0, 0]});

    await pressButton('Decrease Sunday');

    expect(getAlert()).toHaveTextContent(/At least one day of the week/);
    expect(getButton('Sunday, 30 min')).toBeOnTheScreen();
  });

  test('keeps its hours when the write fails', async () => {
    const app = await renderWorkingHours();
    app.database.failNextWrite();

    await pressButton('Increase Monday');

    expect(getToast()).toHaveTextContent(/Couldn’t save/);
    expect(getButton('Monday, 2 h')).toBeOnTheScreen();
  });
});

describe('special days', () => {
  test('are listed by date, without past ones', async () => {
    await renderWorkingHours({
      specialDayMinutes: {'2025-05-06': 480, '2025-04-30': 0, '2025-05-01': 0},
    });

    expect(listSpecialDays()).toEqual([
      'Thu, May 1, Day off',
      'Tue, May 6, 8 h',
    ]);
  });

  test('can be added with their own hours', async () => {
    const app = await renderWorkingHours();

    await pressButton('Add a special day');
    await pickValue(app, 'Date', '2025-05-06');
    await toggleSwitch('Day off');
    await typeDuration(/^Hours that day, /, {hours: '8', minutes: '0'});
    await pressButton('Save');

    expect(listSpecialDays()).toEqual(['Tue, May 6, 8 h']);
  });

  test('leave their old date when moved', async () => {
    const app = await renderWorkingHours({
      specialDayMinutes: {'2025-05-06': 0},
    });

    await pressButton('Tue, May 6');
    await pickValue(app, 'Date', '2025-05-07');
    await pressButton('Save');

    expect(listSpecialDays()).toEqual(['Wed, May 7, Day off']);
  });

  test('can be removed', async () => {
    await renderWorkingHours({specialDayMinutes: {'2025-05-06': 0}});

    await pressButton('Tue, May 6');
    await pressButton('Remove special day');

    expect(screen.getByText(/^Add days off/)).toBeOnTheScreen();
  });

  test('include the extra time from Reschedule until it is cleared', async () => {
    await renderWorkingHours({
      extraTimes: [
        {
          id: 'extra',
          minutes: 30,
          startDate: '2025-05-01',
          endDate: '2025-05-10',
        },
      ],
    });

    await pressButton('Clear 30 min extra a day');

    expect(screen.getByText(/^Add days off/)).toBeOnTheScreen();
  });
});
