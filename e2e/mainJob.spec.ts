import {expect, test} from './fixtures';

test('a new user plans a work, finishes a step and keeps both over a reload', async ({
  app,
  page,
}) => {
  await app.openPreview({today: '2025-05-06'});
  await app.pressButton('Create your first work');
  await app.fillWizard({
    title: 'Starlight Post Office',
    category: 'fanBook',
    submissionDate: '2025-06-10',
  });
  await app.pressButton('Create');
  await expect(app.getButton('Print files, Jun 6 – 8')).toBeVisible();

  await app.goBack();
  await app.pressButton('Storyboard, Starlight Post Office');
  await app.toggleSwitch('Done');
  await expect(app.getButton('Undo')).toBeVisible();
  await page.reload();

  await expect(app.getText('Nothing due today')).toBeVisible();
  await app.pressButton('Starlight Post Office, 21%');
  await expect(
    app.getButton('Storyboard, May 6 – 12, 100%, Done'),
  ).toBeVisible();
});

test('one tap on Today logs progress', async ({app}) => {
  await app.openPreview({scenario: 'sample'});

  await app.pressButton('+5%, Line art');

  await expect(
    app.getButton('Line art, Starlight Post Office, 90%'),
  ).toBeVisible();
});

test('an unsaved note is back after a reload', async ({app, page}) => {
  await app.openPreview({today: '2025-05-01'});
  await app.pressButton('Create your first work');
  await app.fillWizard({
    title: 'Acrylic stand',
    category: 'goods',
    submissionDate: '2025-06-10',
  });
  await app.pressButton('Create');
  await app.pressButton('Add note');
  await app.fillField('Note text', 'Order 30 pieces');

  await page.reload();

  await expect(app.getControl('textbox', 'Note text')).toHaveValue(
    'Order 30 pieces',
  );
});

test('Japanese composition may pass the title limit before it is converted', async ({
  app,
  page,
}) => {
  const prefix = 'あ'.repeat(58);
  await app.openPreview();
  await app.pressButton('Create your first work');
  await app.fillField('Title', prefix);
  const devTools = await page.context().newCDPSession(page);

  await devTools.send('Input.imeSetComposition', {
    text: 'にゅうこう',
    selectionStart: 5,
    selectionEnd: 5,
  });
  await expect(app.getControl('textbox', 'Title')).toHaveValue(
    `${prefix}にゅうこう`,
  );
  await devTools.send('Input.insertText', {text: '入稿'});

  await expect(app.getControl('textbox', 'Title')).toHaveValue(`${prefix}入稿`);
  await expect(app.getButton('Next')).toBeEnabled();
});

test('Skia is first requested when the share screen opens', async ({
  app,
  page,
}) => {
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));
  await app.openPreview({scenario: 'sample'});
  await app.openWork('Starlight Post Office');
  expect(requestedUrls.join()).not.toContain('canvaskit');

  await app.pressButton('Share progress');

  await expect(app.getControl('img', 'Progress card')).toBeVisible();
  expect(requestedUrls.join()).toContain('canvaskit');
});
