import {
  buildDeadline,
  buildNote,
  buildRecords,
  buildStep,
  buildTemplate,
  buildWork,
} from '../../test/builders';
import {startTestRuntime} from '../../test/startTestRuntime';
import {createDefaultSettings} from '../Domain/defaults';
import {setSpecialDay} from '../Domain/workingHours';

const key = {workId: 'work', stepId: 'step'};
const template = buildTemplate({id: 'template'});
const note = buildNote({id: 'note', ...key});
const work = buildWork({
  id: 'work',
  templateId: 'template',
  planningMode: 'hours',
  steps: [buildStep({id: 'step'}), buildStep()],
});
const extraTime = {startDate: '2025-05-01', endDate: '2025-06-08', minutes: 30};
const backup = {
  ...buildRecords({works: [buildWork()]}),
  settings: createDefaultSettings('ja'),
};

describe.each([
  ['createWork', 'sqliteFile', [work]],
  ['editWork', 'sqliteFile', ['work', {...work, title: 'Renamed'}]],
  ['editSteps', 'sqliteFile', ['work', [buildStep()]]],
  ['editDeadlines', 'sqliteFile', ['work', [buildDeadline({isTarget: true})]]],
  ['setWorkStatus', 'sqliteFile', ['work', 'completed']],
  ['deleteWork', 'sqliteFile', ['work']],
  ['changeProgress', 'sqliteFile', [key, {type: 'finish'}]],
  [
    'setStepDates',
    'sqliteFile',
    [key, {startDate: '2025-05-20', endDate: '2025-05-21'}],
  ],
  ['updateEstimate', 'sqliteFile', [key, () => 90]],
  ['deleteStep', 'sqliteFile', [key]],
  ['rescheduleWork', 'sqliteFile', ['work', {type: 'addTime', extraTime}]],
  [
    'undoReschedule',
    'sqliteFile',
    [{previousWork: {...work, bufferDays: 5}, extraTimeId: 'extra'}],
  ],
  ['saveNote', 'sqliteFile', [{...note, text: 'Edited'}]],
  ['deleteNote', 'sqliteFile', ['note']],
  ['saveTemplate', 'sqliteFile', [{...template, name: 'Renamed'}]],
  ['deleteTemplate', 'sqliteFile', ['template']],
  [
    'updateWorkingHours',
    'sqliteFile',
    [hours => setSpecialDay(hours, '2025-05-03', 0)],
  ],
  ['restoreBackup', 'sqliteFile', [backup]],
  ['restoreBackup', 'keyValueStore', [backup]],
  ['deleteAllData', 'sqliteFile', []],
  ['deleteAllData', 'keyValueStore', []],
  ['updateSettings', 'keyValueStore', [{language: 'ja'}]],
  ['enableReminders', 'keyValueStore', []],
])('%s with a failed write to %s', (method, storage, args) => {
  let app;
  let previousData;

  beforeEach(async () => {
    app = await startTestRuntime({
      works: [work],
      notes: [note],
      templates: [template],
      settings: {mascotEnabled: false},
    });
    previousData = app.getPublishedData();
    app[storage].failNextWrite();
  });

  test('publishes and commits nothing', async () => {
    await expect(app.services[method](...args)).rejects.toThrow(
      'Injected write failure',
    );

    expect(app.getPublishedData()).toEqual(previousData);
    expect(await app.loadCommittedData()).toEqual(previousData);
  });

  test('publishes and commits the same change when retried', async () => {
    await expect(app.services[method](...args)).rejects.toThrow();

    await app.services[method](...args);

    expect(app.getPublishedData()).not.toEqual(previousData);
    expect(await app.loadCommittedData()).toEqual(app.getPublishedData());
  });
});
