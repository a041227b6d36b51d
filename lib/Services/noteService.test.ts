import {buildNote, buildStep, buildWork} from '../../test/builders';
import {launchRuntime, startTestRuntime} from '../../test/startTestRuntime';

const works = [
  buildWork({id: 'book', steps: [buildStep({id: 'inking'}), buildStep()]}),
  buildWork({id: 'goods', steps: [buildStep({id: 'design'})]}),
];
const draft = {id: 'note', workId: 'book', stepId: 'inking', text: 'Use G pen'};

test('saves a trimmed note with its line breaks', async () => {
  const app = await startTestRuntime({works});

  await app.services.saveNote({...draft, text: ' One\r\nTwo\n'});

  expect((await app.loadCommittedData()).notes).toMatchObject([
    {...draft, text: 'One\nTwo'},
  ]);
});

test('an edit replaces the note and keeps its createdAt', async () => {
  const note = buildNote(draft);
  const app = await startTestRuntime({works, notes: [note]});

  await app.services.saveNote({...draft, text: 'Use a brush'});

  expect((await app.loadCommittedData()).notes).toEqual([
    {...note, text: 'Use a brush', updatedAt: app.clock.getNow().toISOString()},
  ]);
});

test.each([
  ['blank text', ' \n\u3000'],
  ['2,001 characters', 'a'.repeat(2001)],
])('rejects %s', async (_name, text) => {
  const {services} = await startTestRuntime({works});

  await expect(services.saveNote({...draft, text})).rejects.toThrow(
    'Expected 1 to 2000 graphemes',
  );
});

test('saves a note on the work when its step was deleted during editing', async () => {
  const app = await startTestRuntime({works});
  await app.services.deleteStep({workId: 'book', stepId: 'inking'});

  await app.services.saveNote(draft);

  expect((await app.loadCommittedData()).notes).toMatchObject([
    {...draft, stepId: null},
  ]);
});

test('does not attach a note to a step of another work', async () => {
  const app = await startTestRuntime({works});

  await app.services.saveNote({...draft, workId: 'book', stepId: 'design'});

  expect((await app.loadCommittedData()).notes[0].stepId).toBeNull();
});

test.each([
  ['the last of the queued drafts', {...draft, text: 'Use G pen 2'}],
  ['no draft once it is cleared', null],
])('a restart recovers %s', async (_name, lastDraft) => {
  const app = await startTestRuntime({works});
  app.services.saveNoteDraft(draft);
  app.services.saveNoteDraft(lastDraft);
  await app.stop();

  const {recoveredDraft} = await launchRuntime(app);

  expect(recoveredDraft).toEqual(lastDraft);
});
