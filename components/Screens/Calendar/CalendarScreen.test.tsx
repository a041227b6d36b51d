import {screen} from '@testing-library/react-native';
import {DEFAULT_WORKING_HOURS} from '../../../lib/Domain/workingHours';
import {buildDeadline, buildStep, buildWork} from '../../../test/builders';
import {renderApp} from '../../../test/renderApp';
import {
  getButton,
  getControl,
  getHeading,
  getToast,
  listLabels,
  openTab,
  pressButton,
  pressRadio,
  toggleSwitch,
} from '../../../test/userActions';

const work = buildWork({
  title: 'Book',
  submissionDate: '2025-05-20',
  eventDate: '2025-05-25',
  deadlines: [
    buildDeadline({name: 'Regular', date: '2025-05-20', isTarget: true}),
    buildDeadline({name: 'Surcharge', date: '2025-05-22', time: '10:00'}),
  ],
  steps: [
    buildStep({name: 'Inking', startDate: '2025-05-01', endDate: '2025-05-10'}),
    buildStep({name: 'Tones', startDate: '2025-05-11', endDate: '2025-05-18'}),
  ],
});

const renderCalendar = async options => {
  const app = await renderApp({today: '2025-05-01', ...options});
  await openTab('Calendar');
  return app;
};

const listAgendaRows = () => listLabels('button', /, Book, /);

describe('the month', () => {
  test('marks the submission, the other printer deadline and the event', async () => {
    await renderCalendar({works: [work]});

    expect(listLabels('button', /^\w+day, May (20|22|25)/)).toEqual([
      'Tuesday, May 20, Submission',
      'Thursday, May 22, Printer deadline',
      'Sunday, May 25, Event',
    ]);
  });

  test('counts the works that do not fit in a day', async () => {
    const works = Array.from({length: 5}, () =>
      buildWork({
        steps: [buildStep({startDate: '2025-05-07', endDate: '2025-05-07'})],
      }),
    );

    await renderCalendar({works});

    expect(getButton('Wednesday, May 7, 5 works')).toHaveTextContent(/\+2$/);
  });

  test('moves to the next month and jumps back to today', async () => {
    await renderCalendar({works: [work]});

    await pressButton('Next month');
    expect(getHeading('June 2025')).toBeOnTheScreen();

    await pressButton('Go to today');
    expect(getButton(/^Thursday, May 1, Today/)).toBeSelected();
  });

  test('follows a language switch', async () => {
    await renderCalendar({works: [work]});

    await openTab('Settings');
    await pressRadio('日本語');
    await openTab('カレンダー');

    expect(getHeading('2025年5月')).toBeOnTheScreen();
    expect(getButton('5月2日（金）, 1作品')).toBeOnTheScreen();
  });
});

describe('the agenda', () => {
  test('lists the steps of the selected day', async () => {
    await renderCalendar({works: [work]});

    await pressButton(/^Monday, May 12/);

    expect(listAgendaRows()).toEqual(['Tones, Book, 0%, May 11 – 18']);
  });

  test('lists the month by date', async () => {
    await renderCalendar({works: [work]});

    await pressRadio('Month');

    expect(listAgendaRows()).toEqual([
      'Inking, Book, 0%, May 1 – 10',
      'Tones, Book, 0%, May 11 – 18',
      'Regular, Book, May 20',
      'Surcharge, Book, May 22, 10:00',
      'Event, Book, May 25',
    ]);
  });

  test.each([
    ['step', '2025-05-01', /^Inking, Book/, 'Inking'],
    ['work', '2025-05-25', /^Event, Book/, 'Book'],
  ])('opens a %s from its row', async (_, today, rowName, expectedHeading) => {
    await renderCalendar({works: [work], today});

    await pressButton(rowName);

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });

  test('says when nothing is planned for the day', async () => {
    await renderCalendar({works: [work], today: '2025-05-19'});

    expect(
      screen.getByText('Nothing is planned for this day.'),
    ).toBeOnTheScreen();
  });

  test('offers to create a work when the only one is archived', async () => {
    await renderCalendar({works: [{...work, status: 'archived'}]});

    expect(listAgendaRows()).toEqual([]);
    expect(getButton('Create a work')).toBeOnTheScreen();
  });
});

describe('the Day off switch', () => {
  test('marks the selected day', async () => {
    await renderCalendar({works: []});
    await pressButton('Monday, May 12');

    await toggleSwitch('Day off');

    expect(getButton('Monday, May 12, Day off')).toBeOnTheScreen();
  });

  test('restores the weekday’s hours when turned off', async () => {
    await renderCalendar({
      workingHours: {
        ...DEFAULT_WORKING_HOURS,
        specialDayMinutes: {'2025-05-01': 0},
      },
    });

    await toggleSwitch('Day off');

    expect(screen.getByText('2 h available')).toBeOnTheScreen();
  });

  test('asks for hours when turned off on a weekday that has none', async () => {
    await renderCalendar({
      workingHours: {
        ...DEFAULT_WORKING_HOURS,
        weekdayMinutes: [300, 0, 0, 0, 0, 0, 300],
      },
    });

    await toggleSwitch('Day off');

    expect(getHeading('Special day')).toBeOnTheScreen();
  });

  test('stays off when the write fails', async () => {
    const app = await renderCalendar({works: []});
    app.database.failNextWrite();

    await toggleSwitch('Day off');

    expect(getToast()).toHaveTextContent(/Couldn’t save/);
    expect(getControl('switch', 'Day off')).not.toBeChecked();
  });
});
