import {screen} from '@testing-library/react-native';
import {INITIAL_RECORDS} from '../../lib/Domain/defaults';
import {buildWork} from '../../test/builders';
import {flushUpdates, renderApp} from '../../test/renderApp';
import {
  getHeading,
  getToast,
  openPlanPage,
  openTab,
  pickValue,
  pressButton,
  pressRadio,
  typeText,
} from '../../test/userActions';

const openWorkForm = async buttonName => {
  const app = await renderApp({works: [buildWork({title: 'Book'})]});
  await pressButton(/^Book, 0%/);
  await pressButton(buttonName);
  return app;
};

// Each `fillForm` leaves its form open with a valid, unsaved change.
const FORMS = [
  {
    heading: 'New work',
    saveLabel: 'Create',
    async fillForm() {
      const app = await renderApp();
      await openPlanPage(app, {
        title: 'Typed title',
        submissionDate: '2025-06-20',
      });
      return app;
    },
    expectedRecords: {
      works: [{title: 'Typed title', submissionDate: '2025-06-20'}],
    },
  },
  {
    heading: 'Edit work',
    saveLabel: 'Save',
    async fillForm() {
      const app = await openWorkForm('Submit to the printer');
      await typeText('Title', 'Typed title');
      return app;
    },
    expectedRecords: {works: [{title: 'Typed title'}]},
  },
  {
    heading: 'Edit steps',
    saveLabel: 'Save',
    async fillForm() {
      const app = await openWorkForm('Edit steps');
      await typeText('Step 1 name', 'Typed name');
      return app;
    },
    expectedRecords: {works: [{steps: [{name: 'Typed name'}]}]},
  },
  {
    heading: 'Printer deadlines',
    saveLabel: 'Save',
    async fillForm() {
      const app = await openWorkForm('Add printer deadlines');
      await pressButton('Add “Regular”');
      return app;
    },
    expectedRecords: {works: [{deadlines: [{name: 'Regular'}]}]},
  },
  {
    heading: 'Reschedule',
    saveLabel: 'Use this schedule',
    async fillForm() {
      const app = await openWorkForm('Reschedule');
      app.dateTimePicker.open.mockResolvedValueOnce('2025-06-20');
      await pressRadio('Pick a new date');
      return app;
    },
    expectedRecords: {works: [{submissionDate: '2025-06-20'}]},
  },
  {
    heading: 'Note',
    saveLabel: 'Save',
    async fillForm() {
      const app = await openWorkForm('Add note');
      await typeText('Note text', 'Typed text');
      return app;
    },
    expectedRecords: {notes: [{text: 'Typed text'}]},
  },
  {
    heading: 'New template',
    saveLabel: 'Save',
    async fillForm() {
      const app = await renderApp();
      await openTab('Templates');
      await pressButton('New template');
      await typeText('Name', 'Typed name');
      await typeText('Step 1 name', 'Draw');
      return app;
    },
    expectedRecords: {
      templates: [...INITIAL_RECORDS.templates, {name: 'Typed name'}],
    },
  },
  {
    heading: 'Special day',
    saveLabel: 'Save',
    async fillForm() {
      const app = await renderApp();
      await openTab('Settings');
      await pressButton('Working hours');
      await pressButton('Add a special day');
      await pickValue(app, 'Date', '2025-05-20');
      return app;
    },
    expectedRecords: {workingHours: {specialDayMinutes: {'2025-05-20': 0}}},
  },
];

describe.each(FORMS)(
  '$heading',
  ({heading, saveLabel, fillForm, expectedRecords}) => {
    test('stays open after a failed write, and saves its values on the next try', async () => {
      const {database} = await fillForm();
      database.failNextWrite();

      await pressButton(saveLabel);
      expect(getToast()).toHaveTextContent(
        /^Couldn’t save\. Your .* still here/,
      );

      await pressButton(saveLabel);
      expect(database.getRecords()).toMatchObject(expectedRecords);
    });

    test('writes once, and only then closes, when tapped twice during a slow write', async () => {
      const {database} = await fillForm();
      const resumeWrites = database.pauseWrites();

      await pressButton(saveLabel);
      await pressButton(saveLabel);
      expect(getHeading(heading)).toBeOnTheScreen();

      resumeWrites();
      await flushUpdates();
      expect(database.getWriteCount()).toBe(1);
      expect(screen.queryByRole('heading', {name: heading})).toBeNull();
    });

    test('closes without a write after a confirmed discard', async () => {
      const {database} = await fillForm();

      await pressButton('Cancel');
      await pressButton('Discard');

      expect(screen.queryByRole('heading', {name: heading})).toBeNull();
      expect(database.getWriteCount()).toBe(0);
    });
  },
);

describe('Cancel', () => {
  test('keeps the values when the user keeps editing', async () => {
    await openWorkForm('Add note');
    await typeText('Note text', 'Typed text');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Typed text');
  });

  test('does not ask once a change is reverted', async () => {
    await openWorkForm('Add note');
    await typeText('Note text', 'Typed text');
    await typeText('Note text', '');

    await pressButton('Cancel');

    expect(getHeading('Book')).toBeOnTheScreen();
  });

  test('is ignored during a write', async () => {
    const {database} = await openWorkForm('Add note');
    await typeText('Note text', 'Typed text');
    database.pauseWrites();
    await pressButton('Save');

    await pressButton('Cancel');

    expect(getHeading('Note')).toBeOnTheScreen();
  });
});
