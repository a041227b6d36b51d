import {readFileSync} from 'node:fs';
import {expect, test} from './fixtures';

const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');

test.beforeEach(({app}) =>
  app.openPreview({scenario: 'behind', today: '2025-05-22'}),
);

test('Undo brings back the shortfall that extra daily time removed', async ({
  app,
}) => {
  const shortfallRow = app.getButton('Reschedule, Rainy Day Café, 12 h short');
  await shortfallRow.click();
  await app.selectOption('Add 20 min a day');
  await app.pressButton('Use this schedule');
  await expect(app.getText('Schedule updated')).toBeVisible();
  await expect(shortfallRow).toBeHidden();

  await app.pressButton('Undo');

  await expect(shortfallRow).toBeVisible();
});

test('a truncated export is explained and changes nothing', async ({app}) => {
  await app.dropFile(BACKUP_TEXT.slice(0, 500));

  await expect(app.getText(/incomplete or damaged/)).toBeVisible();
  await app.pressButton('Close');
  await expect(app.getButton('Starlight Post Office, 48%')).toBeVisible();
});
