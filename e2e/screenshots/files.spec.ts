import {readFileSync, writeFileSync} from 'node:fs';
import {defineTour} from './capture';

defineTour(
  'share',
  async ({
    app,
    t,
    records,
    outputDirectory,
    captureScreen,
    captureScrolled,
  }) => {
    const scriptRoute = new Promise(resolve =>
      app.page.route('**/canvaskit.js', resolve, {times: 1}),
    );
    await app.openWork(records.works[1].title);
    await app.pressButton(t('share.title'));
    await captureScreen('share-drawing');
    await (
      await scriptRoute
    ).fulfill({contentType: 'text/javascript', body: ''});
    await captureScreen('share-failed');
    await app.pressButton(t('common.retry'));
    await app.getControl('img', t('share.preview')).waitFor();
    await captureScreen('share');
    const {bytes} = await app.readSharedFile(t('share.action'));
    writeFileSync(`${outputDirectory}/card.png`, bytes);
    await app.selectOption(t('share.sakura'));
    await app.toggleSwitch(t('share.showTitle'));
    await app.getControl('img', t('share.preview')).waitFor();
    await captureScrolled('share-title-hidden');
  },
);

defineTour('restore', async ({app, t, captureScreen}) => {
  const backupText = readFileSync('test/fixtures/backup-v1.json', 'utf8');
  await app.dropFile(
    backupText.replace(
      /"submissionDate": "[^"]+"/,
      '"submissionDate": "2025-02-30"',
    ),
  );
  await captureScreen('restore-rejected');
  await app.pressButton(t('common.close'));
  await app.dropFile(backupText);
  await captureScreen('restore');
  await app.pressButton(t('restore.action'));
  await captureScreen('restore-confirmation');
});

defineTour('start-up', async ({app, t, language, captureScreen}) => {
  await app.openTab('Today');
  await app.page.evaluate(() =>
    localStorage.setItem('database', btoa('This is not an SQLite file.')),
  );
  const wasmRoute = new Promise(resolve =>
    app.page.route('**/sql.wasm', resolve, {times: 1}),
  );
  await app.openPreview({language});
  await captureScreen('loading');
  await (await wasmRoute).continue();
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('load-failure');
});

defineTour('newer database', async ({app, t, language, captureScreen}) => {
  await app.openPreview({language});
  await app.openTab('Today');
  await app.page.evaluate(() => {
    // Byte 63 of an SQLite file is the low byte of user_version.
    const bytes = atob(localStorage.getItem('database'));
    localStorage.setItem(
      'database',
      btoa(`${bytes.slice(0, 63)}\x63${bytes.slice(64)}`),
    );
  });
  await app.page.reload();
  await app.getControl('heading', t('failure.newerData.title')).waitFor();
  await captureScreen('load-newer-version');
});

defineTour('crash', async ({app, t, captureScreen}) => {
  await app.openTab('Today');
  await app.page.evaluate(() => {
    console.error = () => {};
    // Settings formats a number while it renders.
    Object.assign(Number.prototype, {toLocaleString: null});
  });
  await app.openTab('Settings');
  await app.getControl('heading', t('failure.crash.title')).waitFor();
  await captureScreen('crash');
});
