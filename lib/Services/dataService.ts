import {BackupError, parseBackup, type Backup} from '../Domain/backup';
import {createDefaultSettings, INITIAL_RECORDS} from '../Domain/defaults';
import type {Records, Settings} from '../Domain/entities';
import {MAX_BACKUP_MEGABYTES} from '../Domain/limits';
import type {IncomingFile} from '../Interfaces/Files';
import type {ServiceContext} from './serviceContext';

const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

export interface DataService {
  /** Changes nothing. Rejects with a `BackupError`. */
  readBackup(file: IncomingFile): Promise<Backup>;
  restoreBackup(backup: Backup): Promise<void>;
  deleteAllData(): Promise<void>;
}

const throwUnreadable = (error: unknown): never => {
  throw new BackupError('unreadable', `Reading the file failed: ${error}`);
};

export const createDataService = ({
  store,
  database,
  settingsRepo,
  draftRepo,
  files,
  system,
  enqueueWrite,
}: ServiceContext): DataService => {
  // The settings are outside the database transaction. They are written first
  // because they can be written back if the transaction fails.
  const replaceData = async (
    records: Records,
    settings: Settings,
  ): Promise<void> => {
    await settingsRepo.save(settings);
    try {
      await database.replaceAll(records);
    } catch (error) {
      await settingsRepo.save(store.getState().settings);
      throw error;
    }
    store.setState({...records, settings});
  };

  return {
    async readBackup(file) {
      const byteCount = await file.getByteCount().catch(throwUnreadable);
      if (byteCount > MAX_BACKUP_BYTES) {
        throw new BackupError(
          'tooLarge',
          `byteCount ${byteCount} exceeds ${MAX_BACKUP_BYTES}`,
        );
      }
      return parseBackup(await file.readText().catch(throwUnreadable));
    },

    restoreBackup: ({works, notes, templates, workingHours, settings}) =>
      enqueueWrite(() =>
        replaceData({works, notes, templates, workingHours}, settings),
      ),

    deleteAllData: () =>
      enqueueWrite(async () => {
        await files.deleteShareFiles();
        // An unreadable draft has nothing to write back.
        const draft = await draftRepo.load().catch(() => null);
        await draftRepo.save(null);
        try {
          await replaceData(
            INITIAL_RECORDS,
            createDefaultSettings(system.getLanguage()),
          );
        } catch (error) {
          await draftRepo.save(draft);
          throw error;
        }
      }),
  };
};
