import {expect, test} from './fixtures';

const COMIC = {
  title: '雨の日カフェ',
  category: 'comic',
  submissionDate: '2025-07-29',
  eventDate: '2025-08-16',
  isPlannedByHours: true,
  pageCount: '32',
};
const GOODS = {
  title: 'Acrylic stand',
  category: 'goods',
  submissionDate: '2025-07-10',
  eventDate: '2025-08-16',
  isPlannedByHours: true,
};

for (const language of ['en', 'ja']) {
  test(`a whole production survives a lost week and a lost phone (${language})`, async ({
    app,
    page,
  }) => {
    const openOnDate = (today: string) => app.openPreview({language, today});
    await openOnDate('2025-05-01');
    const {t} = app;
    const completeWork = async (title: string) => {
      await app.openWork(title);
      await app.pressButton(t('workActions.complete'));
      await app.pressButton(t('workActions.completeConfirm'));
      await expect(app.getButton(t('workDetail.shareFinished'))).toBeVisible();
    };

    await test.step('plan a comic with two printer deadlines, and goods', async () => {
      await app.pressButton(t('today.createFirstWork'));
      await app.fillWizard(COMIC);
      await app.pressButton(t('newWork.create'));
      await app.pressButton(t('deadlines.addFirst'));
      await app.pressButton(
        t('deadlines.addNamed', {name: t('deadlines.earlyBird')}),
      );
      await app.pressButton(
        t('deadlines.addNamed', {name: t('deadlines.regular')}),
      );
      await app.pickValue(t('common.date'), '2025-08-08');
      await app.pickValue(t('deadlines.time'), '10:00');
      await app.pressButton(t('common.save'));
      await app.goBack();
      await app.pressButton(t('newWork.title'));
      await app.fillWizard(GOODS);
      await app.pressButton(t('newWork.create'));
      await expect(app.getControl('heading', GOODS.title)).toBeVisible();
    });

    await test.step('finish the goods and start the comic', async () => {
      await openOnDate('2025-05-27');
      await completeWork(GOODS.title);
      await app.goBack();
      await app.openTab('Today');
      await app.pressButton(t('today.addPage'));
      await expect(
        app.getText(t('today.pageTarget', {finished: 1, count: 4})),
      ).toBeVisible();
    });

    await test.step('lose a week and move to the later deadline', async () => {
      await openOnDate('2025-06-04');
      await app.pressButton(t('reschedule.action'));
      await app.selectOption(
        t('reschedule.moveTo', {name: t('deadlines.regular')}),
      );
      await expect(page.getByRole('radio', {checked: true})).toContainText(
        t('badges.fits'),
      );
      await app.pressButton(t('reschedule.save'));
      await expect(page.getByTestId('mascot-onTrack')).toBeVisible();
    });

    await test.step('complete the comic and share its card', async () => {
      await openOnDate('2025-08-04');
      await completeWork(COMIC.title);
      await app.pressButton(t('workDetail.shareFinished'));
      const {bytes} = await app.readSharedFile(t('share.action'));
      expect(bytes.toString('ascii', 1, 4)).toBe('PNG');
    });

    await test.step('export, delete all data and restore', async () => {
      await openOnDate('2025-08-17');
      await app.openTab('Settings');
      const {bytes} = await app.readSharedFile(t('settings.export'));
      await app.pressButton(t('settings.deleteAll'));
      await app.pressButton(t('common.delete'));
      await app.openTab('Works');
      await expect(app.getText(t('works.emptyTitle'))).toBeVisible();

      await app.dropFile(bytes.toString());
      await app.pressButton(t('restore.action'));
      await app.pressButton(t('restore.confirm'));
      await expect(app.getText(t('toasts.restored'))).toBeVisible();
      await page.reload();
      await app.openTab('Works');
      await expect(app.getButton(`${COMIC.title}, 100%`)).toBeVisible();
      await expect(app.getButton(`${GOODS.title}, 100%`)).toBeVisible();
    });
  });
}
