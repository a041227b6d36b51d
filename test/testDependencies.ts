import {createDefaultSettings} from '../lib/Domain/defaults';
import type {Language, Records, Settings} from '../lib/Domain/entities';
import type {ReminderPermission} from '../lib/Interfaces/Reminders';
import {
  createDraftRepo,
  createSettingsRepo,
} from '../lib/Storage/keyValueRepos';
import {buildRecords, TODAY} from './builders';
import {createTestCardRenderer} from './cardRenderer';
import {createFakeClock} from './fakes/fakeClock';
import {createFakeDatabase} from './fakes/fakeDatabase';
import {
  createFakeFiles,
  createFakeIncomingFiles,
  createFakeShare,
} from './fakes/fakeFiles';
import {createFakeKeyValueStore} from './fakes/fakeKeyValueStore';
import {createFakeReminders} from './fakes/fakeReminders';

export interface TestOptions extends Partial<Records> {
  today?: string;
  time?: string;
  /** The phone's language. */
  language?: Language;
  settings?: Partial<Settings>;
  permission?: ReminderPermission;
}

/** Returns `Dependencies` made of fakes, plus the `database` and `keyValueStore` behind them. */
export const createTestDependencies = async ({
  today = TODAY,
  time = '08:00',
  language = 'en',
  settings,
  permission = 'granted',
  ...records
}: TestOptions = {}) => {
  const database = createFakeDatabase(buildRecords(records));
  const keyValueStore = createFakeKeyValueStore();
  const settingsRepo = createSettingsRepo(keyValueStore);
  if (settings) {
    await settingsRepo.save({...createDefaultSettings(language), ...settings});
  }
  let idCount = 0;

  return {
    database,
    keyValueStore,
    openDatabase: jest.fn(async () => database),
    settingsRepo,
    draftRepo: createDraftRepo(keyValueStore),
    clock: createFakeClock(today, time),
    createId: () => `id-${String(++idCount).padStart(4, '0')}`,
    system: {
      getLanguage: () => language,
      openSettings: jest.fn(async () => {}),
    },
    reminders: createFakeReminders(permission),
    share: createFakeShare(),
    files: createFakeFiles(),
    incomingFiles: createFakeIncomingFiles(),
    dateTimePicker: {presentation: 'dialog', open: jest.fn(async () => null)},
    cardRenderer: createTestCardRenderer(),
  };
};
