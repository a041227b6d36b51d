import type {Settings, WorkingHours} from '../Domain/entities';
import {settingsSchema, workingHoursSchema} from '../Domain/schemas';
import type {ReminderPermission} from '../Interfaces/Reminders';
import type {ServiceContext} from './serviceContext';

export interface SettingsService {
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /**
   * Stores the choice even when permission is denied, so that reminders start
   * as soon as the user allows them in the system settings.
   */
  enableReminders(): Promise<ReminderPermission>;
  /** `transformHours` receives the latest committed working hours. */
  updateWorkingHours(
    transformHours: (workingHours: WorkingHours) => WorkingHours,
  ): Promise<void>;
}

export const createSettingsService = ({
  store,
  database,
  settingsRepo,
  reminders,
  enqueueWrite,
}: ServiceContext): SettingsService => {
  const updateSettings = (changes: Partial<Settings>): Promise<void> =>
    enqueueWrite(async () => {
      const settings = settingsSchema.parse({
        ...store.getState().settings,
        ...changes,
      });
      await settingsRepo.save(settings);
      store.setState({settings});
    });

  return {
    updateSettings,

    async enableReminders() {
      const reminderPermission = await reminders.requestPermission();
      store.setState({reminderPermission});
      await updateSettings({reminderEnabled: true, reminderOffered: true});
      return reminderPermission;
    },

    updateWorkingHours: transformHours =>
      enqueueWrite(async () => {
        const workingHours = workingHoursSchema.parse(
          transformHours(store.getState().workingHours),
        );
        await database.workingHoursRepo.save(workingHours);
        store.setState({workingHours});
      }),
  };
};
