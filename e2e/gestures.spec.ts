import {expect, test} from './fixtures';

test.beforeEach(({app}) =>
  app.openPreview({scenario: 'sample', today: '2025-05-22'}),
);

test('swiping a work reveals Archive', async ({app, page}) => {
  await app.openTab('Works');

  await app.dragBy(app.getButton('Starlight Post Office'), -140, 0);
  await page.getByText('Archive', {exact: true}).first().click();

  await expect(
    app.getButton('Starlight Post Office, 48%, Submit Jun 10, Archived'),
  ).toBeVisible();
});

test('swiping a work reveals Delete', async ({app, page}) => {
  await app.openTab('Works');

  await app.dragBy(app.getButton('Starlight Post Office'), -140, 0);
  await page.getByText('Delete', {exact: true}).first().click();
  await app.pressButton('Delete');

  await expect(app.getText('Work deleted')).toBeVisible();
  await expect(app.getButton('Starlight Post Office')).toBeHidden();
});

test('dragging a step reorders a template', async ({app}) => {
  await app.openTab('Templates');
  await app.pressButton('Copy book');

  await app.dragBy(await app.waitForDragHandle('Plot'), 0, 136);
  await app.pressButton('Save');

  await expect(
    app.getText('Drawing · Printing · Plot · Binding'),
  ).toBeVisible();
});

test('dragging a step reorders a work', async ({app}) => {
  await app.openWork('Starlight Post Office');
  await app.pressButton('Edit steps');

  await app.dragBy(await app.waitForDragHandle('Line art'), 0, -68);
  await app.pressButton('Save');
  await app.pressButton('Keep dates');

  await app.pressButton('Edit steps');
  await expect(app.getControl('textbox', 'Step 1 name')).toHaveValue(
    'Line art',
  );
});

test('dragging the slider saves the progress', async ({app}) => {
  await app.pressButton('Line art, Starlight Post Office');

  await app.dragBy(app.getControl('slider', 'Set progress'), -74, 0);
  await app.goBack();

  await expect(
    app.getButton('Line art, Starlight Post Office, 25%'),
  ).toBeVisible();
});

test('swiping the calendar shows the next month', async ({app}) => {
  await app.openTab('Calendar');

  await app.dragBy(app.getButton('Friday, May 16'), -150, 0);

  await expect(app.getText('June 2025')).toBeVisible();
});
