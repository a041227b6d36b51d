import {buildNote, buildStep, buildWork} from '../../test/builders';
import {exportToText, startTestRuntime} from '../../test/startTestRuntime';

const image = {pngBase64: 'iVBORw0KGgo=', width: 1, height: 1};
const records = {
  works: [
    buildWork({
      id: 'book',
      title: '夏の新刊🌻',
      steps: [buildStep({id: 'pen'})],
    }),
  ],
  notes: [buildNote({workId: 'book', text: 'Matte cover'})],
};

describe.each([
  [
    'shareCard',
    services => services.shareCard(image),
    /^\/cache\/shimepen-card-2025-05-01-003000-\w+\.png$/,
    'image/png',
  ],
  [
    'exportData',
    services => services.exportData(),
    /^\/cache\/shimepen-export-2025-05-01-003000-\w+\.json$/,
    'application/json',
  ],
])('%s', (_name, shareFile, pathPattern, mimeType) => {
  test('shares a file named after the local time', async () => {
    const {services, share} = await startTestRuntime({
      today: '2025-05-01',
      time: '00:30',
    });

    await shareFile(services);

    expect(share.sharedFiles).toEqual([
      {path: expect.stringMatching(pathPattern), mimeType},
    ]);
  });

  test('gives two files of the same second different names', async () => {
    const {services, files} = await startTestRuntime();

    await shareFile(services);
    await shareFile(services);

    expect(files.contentsByPath.size).toBe(2);
  });

  test('does not open the share sheet when the file write fails', async () => {
    const {services, files, share} = await startTestRuntime();
    files.failNextWrite();

    await expect(shareFile(services)).rejects.toThrow('Injected write failure');

    expect(share.sharedFiles).toEqual([]);
  });

  test('does not block writes while the share sheet is open', async () => {
    const {services, share, store} = await startTestRuntime(records);
    jest.spyOn(share, 'shareFile').mockReturnValue(new Promise(() => {}));
    shareFile(services);

    services.deleteWork('book');
    await jest.runAllTimersAsync();

    expect(store.getState().works).toEqual([]);
  });
});

test('the card is written from base64', async () => {
  const {services, files} = await startTestRuntime();
  jest.spyOn(files, 'writeShareFile');

  await services.shareCard(image);

  expect(files.writeShareFile).toHaveBeenCalledWith(
    expect.any(String),
    'iVBORw0KGgo=',
    'base64',
  );
});

test('the export holds the records and settings, and no runtime state', async () => {
  const app = await startTestRuntime(records);
  const {workingHours, settings} = app.getPublishedData();

  expect(JSON.parse(await exportToText(app))).toEqual({
    app: 'shimepen',
    schemaVersion: 1,
    exportedAt: app.clock.getNow().toISOString(),
    works: [expect.objectContaining({id: 'book', title: '夏の新刊🌻'})],
    steps: [expect.objectContaining({id: 'pen', workId: 'book', order: 0})],
    notes: records.notes,
    templates: Array(4).fill(expect.objectContaining({builtIn: true})),
    workingHours,
    settings,
  });
});

test('the export omits a work whose deletion is still queued, with its steps and notes', async () => {
  const app = await startTestRuntime(records);
  app.services.deleteWork('book');

  expect(JSON.parse(await exportToText(app))).toMatchObject({
    works: [],
    steps: [],
    notes: [],
  });
});
