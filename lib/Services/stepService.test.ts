import {
  buildDeadline,
  buildFinishedPages,
  buildNote,
  buildStep,
  buildWork,
} from '../../test/builders';
import {startTestRuntime} from '../../test/startTestRuntime';

const key = {workId: 'work', stepId: 'step'};

const startWithStep = async (stepFields = {}, workFields = {}) => {
  const work = buildWork({
    id: 'work',
    steps: [buildStep({id: 'step', ...stepFields}), buildStep({progress: 100})],
    deadlines: [buildDeadline({isTarget: true})],
    ...workFields,
  });
  const app = await startTestRuntime({
    works: [work, buildWork()],
    notes: [buildNote(key)],
  });
  const loadStep = async () =>
    (await app.loadCommittedData()).works[0].steps[0];
  return {...app, loadStep};
};

const countChangedRows = async ({driver}) => {
  const [{rowCount}] = await driver.query('SELECT total_changes() AS rowCount');
  return rowCount;
};

describe('a progress tap', () => {
  test('is one transaction', async () => {
    const {services, sqliteFile} = await startWithStep();
    jest.spyOn(sqliteFile.driver, 'executeBatch');

    await services.changeProgress(key, {type: 'increase'});

    expect(sqliteFile.driver.executeBatch).toHaveBeenCalledTimes(1);
  });

  test('writes only the work row and the step row', async () => {
    const {services, sqliteFile} = await startWithStep();
    const initialRowCount = await countChangedRows(sqliteFile);

    await services.changeProgress(key, {type: 'increase'});

    expect(await countChangedRows(sqliteFile)).toBe(initialRowCount + 2);
  });

  test('writes one more row for page 401 of 500', async () => {
    const {services, sqliteFile} = await startWithStep(
      {
        estimate: {unit: 'page', minutes: 30},
        progress: 80,
        finishedPages: buildFinishedPages(400),
      },
      {planningMode: 'hours', pageCount: 500},
    );
    const initialRowCount = await countChangedRows(sqliteFile);

    await services.changeProgress(key, {type: 'increase'});

    expect(await countChangedRows(sqliteFile)).toBe(initialRowCount + 3);
  });

  test('keeps the identity of the other records', async () => {
    const {services, store} = await startWithStep();
    const previousState = store.getState();

    await services.changeProgress(key, {type: 'increase'});

    const {works, notes, workingHours} = store.getState();
    expect(works[0].steps[1]).toBe(previousState.works[0].steps[1]);
    expect(works[1]).toBe(previousState.works[1]);
    expect(notes).toBe(previousState.notes);
    expect(workingHours).toBe(previousState.workingHours);
  });
});

describe('ten queued taps', () => {
  const queueTenTaps = ({services}) =>
    Promise.allSettled(
      Array.from({length: 10}, () =>
        services.changeProgress(key, {type: 'increase'}),
      ),
    );

  test('raise the progress by 50', async () => {
    const app = await startWithStep({progress: 10});

    await queueTenTaps(app);

    expect((await app.loadStep()).progress).toBe(60);
  });

  test('lose only the tap whose write fails', async () => {
    const app = await startWithStep({progress: 10});
    app.sqliteFile.failNextWrite();

    await queueTenTaps(app);

    expect((await app.loadStep()).progress).toBe(55);
  });
});

test('finishing the last open step leaves the work active', async () => {
  const app = await startWithStep({progress: 40});

  const {work} = await app.services.changeProgress(key, {type: 'finish'});

  expect(work).toMatchObject({
    status: 'active',
    steps: [{progress: 100}, {progress: 100}],
  });
});

test('restoring the step of previousWork undoes a finish', async () => {
  const {services, loadStep} = await startWithStep({progress: 40});
  const {previousWork} = await services.changeProgress(key, {type: 'finish'});

  await services.changeProgress(key, {
    type: 'restore',
    snapshot: previousWork.steps[0],
  });

  expect(await loadStep()).toMatchObject({progress: 40, doneAt: null});
});

test('setStepDates accepts dates past the submission date', async () => {
  const app = await startWithStep({}, {submissionDate: '2025-06-10'});
  const range = {startDate: '2025-06-09', endDate: '2025-06-20'};

  await app.services.setStepDates(key, range);

  expect(await app.loadStep()).toMatchObject(range);
});

test('setStepDates rejects an endDate before the startDate', async () => {
  const {services} = await startWithStep();

  await expect(
    services.setStepDates(key, {
      startDate: '2025-05-02',
      endDate: '2025-05-01',
    }),
  ).rejects.toThrow('Invalid date');
});

test('updateEstimate starts from 120 minutes per weight day', async () => {
  const app = await startWithStep({weightDays: 3, estimate: null});

  await app.services.updateEstimate(key, minutes => minutes + 30);

  expect((await app.loadStep()).estimate).toEqual({
    unit: 'total',
    minutes: 390,
  });
});

test('deleteStep keeps the notes of the step on the work', async () => {
  const {services, store} = await startWithStep();

  await services.deleteStep(key);

  expect(store.getState().notes).toMatchObject([
    {workId: 'work', stepId: null},
  ]);
});

test('deleteStep rejects the only step of a work', async () => {
  const app = await startWithStep({}, {steps: [buildStep({id: 'step'})]});

  await expect(app.services.deleteStep(key)).rejects.toThrow('steps');

  expect((await app.loadStep()).id).toBe('step');
});
