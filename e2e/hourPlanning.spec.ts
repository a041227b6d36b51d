import {expect, test} from './fixtures';

test('goods are planned into the hours that a comic leaves', async ({app}) => {
  await app.openPreview({today: '2025-05-01'});
  await app.pressButton('Create your first work');
  await app.fillWizard({
    title: 'Rainy Day Café',
    category: 'comic',
    submissionDate: '2025-07-29',
    isPlannedByHours: true,
    pageCount: '３２',
  });
  await expect(app.getText('Start by Mon, May 26')).toBeVisible();
  await app.pressButton('Create');
  await app.goBack();

  await app.pressButton('New work');
  await app.fillWizard({
    title: 'Acrylic stand',
    category: 'goods',
    submissionDate: '2025-07-10',
    isPlannedByHours: true,
  });
  await app.pressButton('Create');

  await expect(app.getButton('Design, May 23 – 24')).toBeVisible();
  await expect(app.getButton('Print files, May 25 – 26')).toBeVisible();
});
