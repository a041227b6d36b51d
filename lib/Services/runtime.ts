import type {i18n as I18n} from 'i18next';
import pLimit from 'p-limit';
import {toCalendarDate} from '../Domain/dates';
import type {NoteDraft} from '../Domain/entities';
import type {Dependencies} from '../Interfaces/Dependencies';
import {createAppStore, type Store} from '../State/store';
import {createDataService, type DataService} from './dataService';
import {loadStoredData} from './loadStoredData';
import {createNoteService, type NoteService} from './noteService';
import {startReminderSync} from './reminderSync';
import {
  createRescheduleService,
  type RescheduleService,
} from './rescheduleService';
import type {ServiceContext} from './serviceContext';
import {createSettingsService, type SettingsService} from './settingsService';
import {createShareService, type ShareService} from './shareService';
import {createStepService, type StepService} from './stepService';
import {createTemplateService, type TemplateService} from './templateService';
import {createWorkService, type WorkService} from './workService';

export type Services = WorkService &
  StepService &
  RescheduleService &
  NoteService &
  TemplateService &
  SettingsService &
  ShareService &
  DataService;

/** The running app without its user interface. */
export interface Runtime {
  store: Store;
  services: Services;
  /** The note that was being edited when the app last stopped. */
  recoveredDraft: NoteDraft | null;
  /** True when the stored settings were unreadable and the defaults apply. */
  areSettingsReset: boolean;
  /** Re-reads the date and the notification permission. Never rejects. */
  refreshEnvironment(): Promise<void>;
  /** Closes the database after the pending writes. */
  stop(): Promise<void>;
}

const createServices = (context: ServiceContext): Services => ({
  ...createWorkService(context),
  ...createStepService(context),
  ...createRescheduleService(context),
  ...createNoteService(context),
  ...createTemplateService(context),
  ...createSettingsService(context),
  ...createShareService(context),
  ...createDataService(context),
});

/** Rejects, without changing the database, when it cannot be opened or read. */
export const startRuntime = async (
  dependencies: Dependencies,
  i18n: I18n,
): Promise<Runtime> => {
  const {clock, files, reminders} = dependencies;
  const {database, records, settings, recoveredDraft, areSettingsReset} =
    await loadStoredData(dependencies);
  const store = createAppStore(
    records,
    settings,
    toCalendarDate(clock.getNow()),
  );
  const context: ServiceContext = {
    ...dependencies,
    store,
    database,
    enqueueWrite: pLimit(1),
  };

  await i18n.changeLanguage(settings.language);
  const stopLanguageSync = store.subscribe(state => {
    if (state.settings.language !== i18n.language) {
      i18n.changeLanguage(state.settings.language);
    }
  });
  const stopReminderSync = startReminderSync(context, i18n);

  const refreshEnvironment = async (): Promise<void> => {
    store.setState({today: toCalendarDate(clock.getNow())});
    try {
      store.setState({reminderPermission: await reminders.getPermission()});
    } catch (error) {
      console.warn('Reading the notification permission failed', error);
    }
  };

  // Neither task delays the first screen. A share target can still be reading
  // a file when its sheet closes, so old files are deleted at launch.
  refreshEnvironment();
  files
    .deleteShareFiles()
    .catch(error => console.warn('Deleting old share files failed', error));

  return {
    store,
    services: createServices(context),
    recoveredDraft,
    areSettingsReset,
    refreshEnvironment,
    stop() {
      stopLanguageSync();
      stopReminderSync();
      return context.enqueueWrite(async () => database.close());
    },
  };
};
