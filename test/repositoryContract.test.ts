import {INITIAL_RECORDS} from '../lib/Domain/defaults';
import {loadRecords} from '../lib/Services/loadStoredData';
import {
  buildDeadline,
  buildFinishedPages,
  buildNote,
  buildRecords,
  buildStep,
  buildTemplate,
  buildWork,
} from './builders';
import {createFakeDatabase} from './fakes/fakeDatabase';
import {createSqliteFile} from './sqliteFile';

const createSqlDatabase = async () => {
  const {openDatabase, failNextWrite} = await createSqliteFile();
  return {...(await openDatabase()), failNextWrite};
};

const template = buildTemplate();
const pencils = buildStep({name: 'Pencils', progress: 100});
const inking = buildStep({
  name: 'Inking',
  estimate: {unit: 'page', minutes: 120},
  progress: 25,
  finishedPages: buildFinishedPages(2),
  morningProgress: {date: '2025-04-30', progress: 0},
});
const work = buildWork({
  templateId: template.id,
  eventDate: '2025-06-15',
  planningMode: 'hours',
  pageCount: 8,
  steps: [pencils, inking],
  deadlines: [
    buildDeadline({id: 'z', date: '2025-06-01', time: '10:00'}),
    buildDeadline({id: 'a', date: '2025-06-10', isTarget: true}),
  ],
});
const note = buildNote({workId: work.id, stepId: inking.id});
const records = buildRecords({
  works: [work],
  notes: [note],
  templates: [template],
});
const workingHours = {
  weekdayMinutes: [0, 10, 20, 30, 40, 50, 960],
  specialDayMinutes: {'2025-05-03': 0, '2025-05-05': 480},
  extraTimes: [
    {id: 'extra', startDate: '2025-05-01', endDate: '2025-05-09', minutes: 30},
  ],
};

describe.each([
  ['SQL repositories', createSqlDatabase],
  ['fake repositories', async () => createFakeDatabase()],
])('%s', (_name, createDatabase) => {
  let database;
  const saveWorkChanges = changes =>
    database.workRepo.save({work: {...work, ...changes}, previousWork: work});

  beforeEach(async () => {
    database = await createDatabase();
    await database.templateRepo.save(template);
    await database.workRepo.save({work, previousWork: null});
    await database.noteRepo.save(note);
  });

  test('a new database holds only the built-in templates and default hours', async () => {
    expect(await loadRecords(await createDatabase())).toEqual(INITIAL_RECORDS);
  });

  test('loads every field of the saved records', async () => {
    expect(await loadRecords(database)).toStrictEqual(records);
  });

  test.each([
    ['a new title', {title: 'Renamed'}],
    ['a cleared event date', {eventDate: null}],
    ['reordered steps', {steps: [inking, pencils]}],
    ['an inserted step', {steps: [buildStep(), pencils, inking]}],
    ['a removed first step', {steps: [inking]}],
    ['removed deadlines', {deadlines: []}],
  ])('saves a work with %s', async (_change, changes) => {
    await saveWorkChanges(changes);

    expect(await database.workRepo.loadAll()).toEqual([{...work, ...changes}]);
  });

  test.each([
    ['added', [...inking.finishedPages, {pageNumber: 7, date: '2025-05-01'}]],
    ['removed', inking.finishedPages.slice(1)],
    ['redated', buildFinishedPages(2, '2025-05-01')],
  ])('saves %s finished pages', async (_change, finishedPages) => {
    await saveWorkChanges({steps: [pencils, {...inking, finishedPages}]});

    const [{steps}] = await database.workRepo.loadAll();
    expect(steps[1].finishedPages).toEqual(finishedPages);
  });

  test('keeps works in creation order after an edit', async () => {
    await database.workRepo.save({
      work: buildWork({id: 'a'}),
      previousWork: null,
    });
    await saveWorkChanges({title: 'Renamed'});

    expect(await database.workRepo.loadAll()).toMatchObject([
      {id: work.id},
      {id: 'a'},
    ]);
  });

  test('keeps a note on its step when the step changes', async () => {
    await saveWorkChanges({steps: [{...inking, name: 'Pen'}, pencils]});

    expect(await database.noteRepo.loadAll()).toEqual([note]);
  });

  test('keeps the note of a removed step on the work', async () => {
    await saveWorkChanges({steps: [pencils]});

    expect(await database.noteRepo.loadAll()).toEqual([
      {...note, stepId: null},
    ]);
  });

  test('saves working hours together with a work', async () => {
    await database.workRepo.save({work, previousWork: work, workingHours});

    expect(await database.workingHoursRepo.load()).toEqual(workingHours);
  });

  test('deleting a work deletes its notes and no others', async () => {
    const otherWork = buildWork();
    const otherNote = buildNote({workId: otherWork.id});
    await database.workRepo.save({work: otherWork, previousWork: null});
    await database.noteRepo.save(otherNote);

    await database.workRepo.delete(work.id);

    expect(await loadRecords(database)).toEqual({
      ...records,
      works: [otherWork],
      notes: [otherNote],
    });
  });

  test('an edited note keeps its index', async () => {
    const laterNote = buildNote({id: 'a', workId: work.id});
    const editedNote = {...note, text: 'Gloss cover', stepId: null};
    await database.noteRepo.save(laterNote);

    await database.noteRepo.save(editedNote);

    expect(await database.noteRepo.loadAll()).toEqual([editedNote, laterNote]);
  });

  test('deleting a note leaves the other records', async () => {
    await database.noteRepo.delete(note.id);

    expect(await loadRecords(database)).toEqual({...records, notes: []});
  });

  test('saving a template again replaces its steps', async () => {
    const editedTemplate = {...template, steps: template.steps.slice(1)};

    await database.templateRepo.save(editedTemplate);

    expect(await loadRecords(database)).toEqual({
      ...records,
      templates: [...INITIAL_RECORDS.templates, editedTemplate],
    });
  });

  test('deleting a template sets templateId to null on its works', async () => {
    await database.templateRepo.delete(template.id);

    expect(await loadRecords(database)).toEqual(
      buildRecords({works: [{...work, templateId: null}], notes: [note]}),
    );
  });

  test('saving working hours drops the previous special days and extra time', async () => {
    await database.workingHoursRepo.save(workingHours);

    await database.workingHoursRepo.save(INITIAL_RECORDS.workingHours);

    expect(await database.workingHoursRepo.load()).toEqual(
      INITIAL_RECORDS.workingHours,
    );
  });

  test.each([
    ['other ids', buildRecords({works: [buildWork()], workingHours})],
    ['the stored ids', {...records, works: [{...work, title: 'Restored'}]}],
  ])(
    'replaceAll leaves exactly the given records with %s',
    async (_ids, newRecords) => {
      await database.replaceAll(newRecords);

      expect(await loadRecords(database)).toEqual(newRecords);
    },
  );

  test.each([
    [
      'workRepo.save',
      () =>
        database.workRepo.save({
          work: {...work, steps: [pencils]},
          previousWork: work,
          workingHours,
        }),
    ],
    ['workRepo.delete', () => database.workRepo.delete(work.id)],
    ['templateRepo.save', () => database.templateRepo.save(buildTemplate())],
    ['templateRepo.delete', () => database.templateRepo.delete(template.id)],
    ['noteRepo.save', () => database.noteRepo.save({...note, text: 'New'})],
    ['noteRepo.delete', () => database.noteRepo.delete(note.id)],
    [
      'workingHoursRepo.save',
      () => database.workingHoursRepo.save(workingHours),
    ],
    ['replaceAll', () => database.replaceAll(INITIAL_RECORDS)],
  ])('a failed %s changes nothing', async (_method, runWrite) => {
    database.failNextWrite();

    await expect(runWrite()).rejects.toThrow('Injected write failure');

    expect(await loadRecords(database)).toEqual(records);
  });
});
