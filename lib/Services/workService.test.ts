import {
  buildDeadline,
  buildNote,
  buildStep,
  buildTemplate,
  buildWork,
  TIMESTAMP,
} from '../../test/builders';
import {startTestRuntime} from '../../test/startTestRuntime';
import {SUGGESTED_TEMPLATES} from '../Domain/templates';

const input = {
  title: 'Summer book',
  category: 'fanBook',
  startDate: '2025-05-01',
  submissionDate: '2025-06-10',
  eventDate: null,
  bufferDays: 2,
  planningMode: 'days',
  pageCount: 24,
  templateId: SUGGESTED_TEMPLATES.fanBook.id,
  steps: SUGGESTED_TEMPLATES.fanBook.steps.map((step, index) => ({
    ...step,
    id: `outline-${index}`,
  })),
};

describe('createWork', () => {
  test('commits the steps, planned back from the submission date', async () => {
    const app = await startTestRuntime();

    await app.services.createWork(input);

    const {works} = await app.loadCommittedData();
    expect(works[0].steps).toMatchObject([
      {name: 'Storyboard', startDate: '2025-05-06', endDate: '2025-05-12'},
      {name: 'Line art', startDate: '2025-05-13', endDate: '2025-05-22'},
      {name: 'Colouring', startDate: '2025-05-23', endDate: '2025-06-05'},
      {name: 'Print files', startDate: '2025-06-06', endDate: '2025-06-08'},
    ]);
  });

  test('gives two works from one template their own steps', async () => {
    const app = await startTestRuntime();

    await app.services.createWork(input);
    await app.services.createWork(input);

    const {works} = await app.loadCommittedData();
    expect(works.map(work => work.steps.length)).toEqual([4, 4]);
  });

  test('gives two queued works different colours', async () => {
    const {services} = await startTestRuntime();

    const [firstWork, secondWork] = await Promise.all([
      services.createWork(input),
      services.createWork(input),
    ]);

    expect(secondWork.colorId).not.toBe(firstWork.colorId);
  });

  test('trims a title of 60 graphemes and keeps its emoji intact', async () => {
    const app = await startTestRuntime();
    const title = `${'あ'.repeat(59)}👨‍👩‍👧‍👦`;

    await app.services.createWork({...input, title: ` ${title}\n`});

    expect((await app.loadCommittedData()).works[0].title).toBe(title);
  });

  test('saves a work whose template was deleted after it was picked', async () => {
    const app = await startTestRuntime({
      templates: [buildTemplate({id: 'custom'})],
    });
    await app.services.deleteTemplate('custom');

    await app.services.createWork({...input, templateId: 'custom'});

    expect((await app.loadCommittedData()).works).toMatchObject([
      {title: 'Summer book', templateId: null},
    ]);
  });

  test.each([
    ['title', {title: ' '}],
    ['title', {title: 'a'.repeat(61)}],
    ['eventDate', {eventDate: '2025-06-09'}],
    ['bufferDays', {bufferDays: 15}],
  ])('rejects the %s of %j', async (field, changes) => {
    const app = await startTestRuntime();

    await expect(
      app.services.createWork({...input, ...changes}),
    ).rejects.toThrow(field);

    expect((await app.loadCommittedData()).works).toEqual([]);
  });
});

describe('a stored work', () => {
  const storyboard = buildStep({name: 'Storyboard', progress: 100});
  const lineArt = buildStep({
    startDate: '2025-05-11',
    endDate: '2025-05-20',
    progress: 40,
  });
  const work = buildWork({
    submissionDate: '2025-06-10',
    bufferDays: 2,
    steps: [storyboard, lineArt],
  });
  let app;
  const loadWork = async () => (await app.loadCommittedData()).works[0];

  beforeEach(async () => {
    app = await startTestRuntime({
      works: [work],
      notes: [buildNote({workId: work.id})],
    });
  });

  test('editWork changes the work dates and keeps the step dates', async () => {
    await app.services.editWork(work.id, {
      ...work,
      submissionDate: '2025-07-01',
    });

    expect(await loadWork()).toMatchObject({
      submissionDate: '2025-07-01',
      steps: [storyboard, lineArt],
    });
  });

  test('editWork renames a work that is past its deadline', async () => {
    app.clock.setNow('2025-06-20');
    await app.refreshEnvironment();

    await app.services.editWork(work.id, {...work, title: 'Late book'});

    expect((await loadWork()).title).toBe('Late book');
  });

  test('editSteps keeps the dates of moved steps and adds a step on the working end', async () => {
    const cover = {id: 'cover', name: 'Cover', weightDays: 2, estimate: null};

    await app.services.editSteps(work.id, [lineArt, cover, storyboard]);

    expect((await loadWork()).steps).toMatchObject([
      lineArt,
      {...cover, startDate: '2025-06-08', endDate: '2025-06-08'},
      storyboard,
    ]);
  });

  test('editDeadlines takes the submission date from the target', async () => {
    await app.services.editDeadlines(work.id, [
      buildDeadline({date: '2025-06-10'}),
      buildDeadline({date: '2025-06-13', isTarget: true}),
    ]);

    expect((await loadWork()).submissionDate).toBe('2025-06-13');
  });

  test('editDeadlines trims the names', async () => {
    await app.services.editDeadlines(work.id, [
      buildDeadline({name: ' Early bird ', isTarget: true}),
    ]);

    expect((await loadWork()).deadlines[0].name).toBe('Early bird');
  });

  test('completing finishes the open steps and keeps an existing doneAt', async () => {
    await app.services.setWorkStatus(work.id, 'completed');

    expect(await loadWork()).toMatchObject({
      status: 'completed',
      steps: [
        {progress: 100, doneAt: TIMESTAMP},
        {progress: 100, doneAt: app.clock.getNow().toISOString()},
      ],
    });
  });

  test('archiving changes only status and updatedAt', async () => {
    await app.services.setWorkStatus(work.id, 'archived');

    expect(await loadWork()).toEqual({
      ...work,
      status: 'archived',
      updatedAt: app.clock.getNow().toISOString(),
    });
  });

  test('deleteWork removes the work and its notes from the store', async () => {
    await app.services.deleteWork(work.id);

    expect(app.getPublishedData()).toMatchObject({works: [], notes: []});
  });

  test('an edit queued behind the deletion does not recreate the work', async () => {
    app.services.deleteWork(work.id);

    await expect(
      app.services.setWorkStatus(work.id, 'archived'),
    ).rejects.toThrow(`No record has id ${work.id}`);

    expect((await app.loadCommittedData()).works).toEqual([]);
  });
});
