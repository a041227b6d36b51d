import {defineTour} from './capture';

defineTour('empty states', async ({app, t, openScenario, captureScreen}) => {
  await openScenario({scenario: 'empty'});
  for (const tab of ['Today', 'Calendar', 'Works', 'Templates']) {
    await app.openTab(tab);
    await captureScreen(`${tab.toLowerCase()}-empty`);
  }
  await app.openTab('Settings');
  await app.toggleSwitch(t('settings.mascot'));
  await app.openTab('Today');
  await captureScreen('today-empty-mascot-off');
});

defineTour(
  'today',
  async ({app, t, records, openScenario, captureScreen, captureScrolled}) => {
    await app.openTab('Today');
    await captureScreen('today');
    await captureScrolled('today-end');
    await app.pressButton(t('today.addPage'));
    await app.pressButton(t('today.addPage'));
    await captureScreen('today-target-met');
    await app.openTab('Calendar');
    await app.toggleSwitch(t('workingHours.dayOff'));
    await captureScreen('calendar-day-off');
    await app.openTab('Settings');
    await app.toggleSwitch(t('settings.mascot'));
    await app.openTab('Today');
    await captureScreen('today-day-off-mascot-off');
    await openScenario({scenario: 'behind'});
    await app.openTab('Today');
    await captureScreen('today-behind');
    await app.pressButton(t('reschedule.action'));
    await captureScreen('reschedule-options');
    await captureScrolled('reschedule-options-end');

    await openScenario({scenario: 'empty'});
    await app.pressButton(t('today.createFirstWork'));
    await app.fillWizard({
      title: records.works[0].title,
      category: 'fanBook',
      submissionDate: '2025-06-27',
    });
    await captureScreen('wizard-3');
    await app.pressButton(t('newWork.create'));
    await captureScreen('work-new-reminder-offer');
    await app.goBack();
    await captureScreen('today-nothing-due');
  },
);

defineTour(
  'wizard',
  async ({app, t, records, captureScreen, captureScrolled}) => {
    const changeSubmissionDate = async (date: string) => {
      await app.goBack();
      await app.pickValue(t('workForm.submissionDate'), date);
      await app.pressButton(t('newWork.next'));
    };
    await app.pressButton(t('newWork.title'));
    await app.fillField(t('workForm.title'), records.works[0].title);
    await captureScreen('wizard-1');
    await app.pressButton(t('newWork.next'));
    await captureScreen('wizard-2');
    await app.pickValue(t('workForm.submissionDate'), '2025-06-10');
    await app.pickValue(t('workForm.eventDate'), '2025-06-08');
    await captureScreen('wizard-2-error');
    await app.pickValue(t('workForm.eventDate'), '2025-12-30');
    await app.pressButton(t('newWork.next'));
    await captureScrolled('wizard-3-compressed');
    await changeSubmissionDate('2025-05-25');
    await captureScrolled('wizard-3-overlapping');
    await app.toggleSwitch(t('workForm.planByHours'));
    await captureScrolled('wizard-3-hours-short', 200);
    await changeSubmissionDate('2025-10-20');
    await captureScrolled('wizard-3-hours', 260);
    await app.fillField(t('workForm.pageCount'), '501');
    await captureScreen('wizard-3-page-error');
    await app.pressButton(t('common.cancel'));
    await captureScreen('wizard-discard');
  },
);

defineTour(
  'work',
  async ({app, t, records, captureScreen, captureScrolled}) => {
    const [work] = records.works;
    await app.openWork(work.title);
    await captureScreen('work');
    await captureScrolled('work-end');
    await app.pressButton(t('common.moreActions'));
    await captureScreen('work-menu');
    await app.pressButton(t('editWork.title'));
    await captureScreen('edit-work');
    await captureScrolled('edit-work-end');
    await app.pressButton(
      t('common.increase', {label: t('workForm.bufferDays')}),
    );
    await app.pressButton(t('common.save'));
    await captureScreen('edit-work-reschedule-offer');
    await app.pressButton(t('reschedule.action'));
    await app.selectOption(t('reschedule.pickDate'));
    await app.submitPicker(work.eventDate);
    await captureScrolled('reschedule-new-date', 300);
    await app.pressButton(t('reschedule.save'));
    await captureScreen('reschedule-undo');
    await app.pressButton(t('common.undo'));
    await app.pressButton(t('steps.edit'));
    await captureScreen('edit-steps');
    await app.pressButton(t('common.cancel'));
    await app.chooseMenuAction(t('workActions.complete'));
    await captureScreen('work-complete-confirmation');
    await app.pressButton(t('workActions.completeConfirm'));
    await captureScrolled('work-completed', -10_000);
  },
);

defineTour(
  'step and note',
  async ({app, t, records, openScenario, captureScreen, captureScrolled}) => {
    const [work] = records.works;
    const step = work.steps.find(({progress}) => progress < 100);
    const stepLabel = `${step.name}, ${work.title}`;
    await app.pressButton(stepLabel);
    await captureScreen('step');
    await app.pickValue(t('stepDetail.ends'), work.eventDate);
    await captureScrolled('step-after-submission');
    await app.toggleSwitch(t('badges.done'));
    await captureScrolled('step-done', -10_000);

    await openScenario({failWrites: 'true'});
    await app.pressButton(stepLabel);
    await app.pressButton(
      records.notes.find(note => note.stepId === step.id).text,
    );
    await captureScreen('note');
    await app.pressButton(t('common.save'));
    await captureScreen('note-failed-save');
  },
);

defineTour(
  'pages and hours',
  async ({app, t, records, captureScreen, captureScrolled}) => {
    const work = records.works[1];
    await app.openWork(work.title);
    await captureScreen('work-hours');
    await captureScrolled('work-hours-timeline', 480);
    await app.pressButton(work.steps.find(({progress}) => progress < 100).name);
    await captureScreen('step-pages');
    await captureScrolled('step-pages-end');
    await app.pressButton(t('stepDetail.timePerPage'));
    await app.fillField(t('durationDialog.hours'), '99');
    await app.pressButton(t('common.done'));
    await captureScreen('step-duration-error');
    await app.pressButton(t('common.cancel'));
    await app.goBack();
    await app.pressButton(t('steps.edit'));
    await captureScreen('edit-steps-hours');
    await app.pressButton(t('common.cancel'));
    await app.chooseMenuAction(t('deadlines.title'));
    await captureScreen('deadlines');
  },
);

defineTour(
  'past deadline',
  async ({app, t, records, language, captureScreen}) => {
    await app.openPreview({language, today: '2025-05-01'});
    await app.pressButton(t('today.createFirstWork'));
    await app.fillWizard({
      title: records.works[0].title,
      category: 'goods',
      submissionDate: '2025-05-20',
    });
    await app.pressButton(t('newWork.create'));
    await app.chooseMenuAction(t('deadlines.title'));
    await captureScreen('deadlines-empty');
    await app.openPreview({language, today: '2025-05-22'});
    await app.openWork(records.works[0].title);
    await captureScreen('work-past-deadline');
    await app.pressButton(t('reschedule.action'));
    await captureScreen('reschedule-past-deadline');
  },
);
