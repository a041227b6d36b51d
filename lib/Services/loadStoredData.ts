import {createDefaultSettings} from '../Domain/defaults';
import type {NoteDraft, Records, Settings} from '../Domain/entities';
import {findById} from '../Domain/lists';
import type {Dependencies} from '../Interfaces/Dependencies';
import type {Database} from '../Interfaces/Repositories';

interface StoredData {
  database: Database;
  records: Records;
  settings: Settings;
  areSettingsReset: boolean;
  recoveredDraft: NoteDraft | null;
}

export const loadRecords = async (database: Database): Promise<Records> => {
  const [works, notes, templates, workingHours] = await Promise.all([
    database.workRepo.loadAll(),
    database.noteRepo.loadAll(),
    database.templateRepo.loadAll(),
    database.workingHoursRepo.load(),
  ]);
  return {works, notes, templates, workingHours};
};

/** Only the database is required: unreadable settings must not lock users out of their works. */
export const loadStoredData = async ({
  openDatabase,
  settingsRepo,
  draftRepo,
  system,
}: Dependencies): Promise<StoredData> => {
  const database = await openDatabase();
  const [records, settings, draft] = await Promise.allSettled([
    loadRecords(database),
    settingsRepo.load(),
    draftRepo.load(),
  ]);
  if (records.status === 'rejected') {
    database.close();
    throw records.reason;
  }
  const storedSettings =
    settings.status === 'fulfilled' ? settings.value : null;
  const storedDraft = draft.status === 'fulfilled' ? draft.value : null;
  return {
    database,
    records: records.value,
    settings: storedSettings ?? createDefaultSettings(system.getLanguage()),
    areSettingsReset: settings.status === 'rejected',
    recoveredDraft:
      storedDraft && findById(records.value.works, storedDraft.workId)
        ? storedDraft
        : null,
  };
};
