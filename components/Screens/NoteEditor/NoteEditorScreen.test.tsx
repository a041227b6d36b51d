import {screen} from '@testing-library/react-native';
import {buildNote, buildStep, buildWork} from '../../../test/builders';
import {
  flushUpdates,
  pressAndroidBack,
  restartApp,
} from '../../../test/renderApp';
import {
  getAlert,
  getButton,
  getHeading,
  getToast,
  pressButton,
  renderWorkDetail,
  typeText,
} from '../../../test/userActions';

const inking = buildStep({name: 'Inking'});
const work = buildWork({title: 'Book', steps: [inking]});
const note = buildNote({workId: work.id, text: 'Matte cover'});

const renderNewNote = async text => {
  const app = await renderWorkDetail(work);
  await pressButton('Add note');
  await typeText('Note text', text);
  return app;
};

const renderStoredNote = async () => {
  const app = await renderWorkDetail(work, {notes: [note]});
  await pressButton('Matte cover');
  return app;
};

describe('saving', () => {
  test('lists a step’s note on both detail screens', async () => {
    await renderWorkDetail(work);
    await pressButton('Inking');

    await pressButton('Add note');
    await typeText('Note text', 'Use the G pen');
    await pressButton('Save');
    expect(getButton('Use the G pen, May 1')).toBeOnTheScreen();

    await pressButton('Back');
    expect(getButton('Use the G pen, Inking · May 1')).toBeOnTheScreen();
  });

  test('keeps a work’s note off Step Detail', async () => {
    await renderNewNote('Gloss cover');
    await pressButton('Save');

    await pressButton('Inking');

    expect(screen.getByText(/Keep printer specs/)).toBeOnTheScreen();
  });

  test('replaces the text of an edited note', async () => {
    await renderStoredNote();

    await typeText('Note text', 'Gloss cover');
    await pressButton('Save');

    expect(getButton(/ cover/)).toHaveTextContent(/^Gloss cover/);
  });

  test('attaches a work’s note to a step', async () => {
    await renderStoredNote();

    await pressButton('Whole work');
    await pressButton('Inking');
    await pressButton('Save');

    expect(getButton(/^Matte cover, Inking/)).toBeOnTheScreen();
  });

  test('counts the characters', async () => {
    await renderNewNote('入稿👨‍👩‍👧‍👦');

    expect(screen.getByText('3 / 2,000')).toBeOnTheScreen();
  });

  test.each([
    ['blank text', ' \n ', 'This can’t be left blank.'],
    ['2,001 characters', 'a'.repeat(2001), 'Use 2,000 characters or fewer.'],
  ])('rejects %s inline', async (_, text, expectedError) => {
    const app = await renderNewNote(text);

    await pressButton('Save');

    expect(getAlert()).toHaveTextContent(expectedError);
    expect(app.database.getWriteCount()).toBe(0);
  });
});

describe('deleting', () => {
  test('removes the note after confirmation', async () => {
    await renderStoredNote();

    await pressButton('Delete note');
    await pressButton('Delete');

    expect(screen.getByText(/Keep printer specs/)).toBeOnTheScreen();
  });

  test('keeps the editor open when the write fails', async () => {
    const app = await renderStoredNote();
    app.database.failNextWrite();

    await pressButton('Delete note');
    await pressButton('Delete');

    expect(getToast()).toHaveTextContent(/Couldn’t delete/);
    expect(screen.getByLabelText('Note text')).toHaveDisplayValue(
      'Matte cover',
    );
  });

  test('ignores a second tap during a slow write', async () => {
    const app = await renderStoredNote();
    const resumeWrites = app.database.pauseWrites();
    await pressButton('Delete note');
    await pressButton('Delete');

    await pressButton('Delete note');
    resumeWrites();
    await flushUpdates();

    expect(screen.queryByText('Delete this note?')).not.toBeOnTheScreen();
  });
});

describe('the draft', () => {
  test('is guarded against Android Back', async () => {
    await renderNewNote('Half a thought');

    await pressAndroidBack();

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });

  test('reopens after each of two restarts', async () => {
    const app = await renderNewNote('Half a thought');

    await restartApp(app);
    await restartApp(app);

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue(
      'Half a thought',
    );
  });

  test('of an edited note is saved over that note after a restart', async () => {
    const app = await renderStoredNote();
    await typeText('Note text', 'Gloss cover');
    await restartApp(app);

    await pressButton('Save');

    expect(getButton(/ cover/)).toHaveTextContent(/^Gloss cover/);
  });

  test('still asks before a discard once it is recovered', async () => {
    const app = await renderNewNote('Half a thought');
    await restartApp(app);

    await pressButton('Cancel');

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });

  test('does not reopen once it is saved', async () => {
    const app = await renderNewNote('A whole thought');
    await pressButton('Save');

    await restartApp(app);

    expect(getHeading('Today')).toBeOnTheScreen();
  });

  test('does not reopen once it is discarded', async () => {
    const app = await renderNewNote('Half a thought');
    await pressButton('Cancel');
    await pressButton('Discard');

    await restartApp(app);

    expect(getHeading('Today')).toBeOnTheScreen();
  });
});
