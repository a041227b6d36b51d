import {defineTour} from './capture';

defineTour('works', async ({app, t, records, captureScreen}) => {
  await app.openTab('Works');
  await captureScreen('works');
  await app.dragBy(app.getButton(records.works[0].title), -140, 0);
  await captureScreen('works-swiped');
  await app.page.getByText(t('common.delete'), {exact: true}).first().click();
  await captureScreen('works-delete-confirmation');
});

defineTour(
  'calendar',
  async ({app, t, openScenario, captureScreen, captureScrolled}) => {
    await app.openTab('Calendar');
    await captureScreen('calendar');
    await app.pressButton(t('calendar.nextMonth'));
    await app.selectOption(t('calendar.month'));
    await captureScreen('calendar-month');
    await captureScrolled('calendar-month-end');
    await openScenario({scenario: 'large'});
    await app.openTab('Calendar');
    await captureScreen('calendar-crowded');
  },
);

defineTour('templates', async ({app, t, records, captureScreen}) => {
  const template = records.templates.at(-1);
  await app.openTab('Templates');
  await captureScreen('templates');
  await app.pressButton(template.name);
  await captureScreen('template-editor');
  await app.startDrag(
    await app.waitForDragHandle(template.steps[0].name),
    0,
    85,
  );
  await captureScreen('template-editor-dragging');
  await app.page.mouse.up();
  await app.selectOption(t('templates.hours'));
  await captureScreen('template-editor-hours');
  await app.fillField(t('steps.nameLabel', {number: 1}), '');
  await app.fillField(t('templates.name'), '');
  await app.pressButton(t('common.save'));
  await captureScreen('template-editor-errors');
});

defineTour(
  'settings',
  async ({app, t, openScenario, captureScreen, captureScrolled}) => {
    await app.openTab('Settings');
    await captureScreen('settings');
    await captureScrolled('settings-end');
    for (const [key, fileName] of [
      ['restoreHelp', 'restore-help'],
      ['privacy', 'privacy'],
      ['licenses', 'licenses'],
    ]) {
      await app.pressButton(t(`${key}.title`));
      await captureScreen(fileName);
      await app.goBack();
    }
    await app.pressButton(t('workingHours.title'));
    await captureScreen('working-hours');
    await app.pressButton(t('workingHours.addSpecialDay'));
    await app.pressButton(t('common.save'));
    await app.pressButton(t('workingHours.addSpecialDay'));
    await app.pickValue(t('common.date'), '2025-07-21');
    await app.toggleSwitch(t('workingHours.dayOff'));
    await captureScreen('special-day');
    await app.pressButton(t('common.save'));
    await captureScrolled('working-hours-special-days');

    await openScenario({permission: 'denied'});
    await app.openTab('Settings');
    await app.toggleSwitch(t('settings.reminders'));
    await captureScreen('settings-permission-denied');
  },
);
