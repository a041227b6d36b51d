import {setWasmUrl} from '@lottiefiles/dotlottie-react';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type {FC} from 'react';
import {AppRegistry} from 'react-native';
import {App} from '../App';
import {name as appName} from '../app.json';
import {
  toCalendarDate,
  toLocalDateTime,
  toTimeOfDay,
} from '../lib/Domain/dates';
import type {Dependencies} from '../lib/Interfaces/Dependencies';
import {createCardRenderer} from '../lib/ShareCard/cardRenderer';
import {
  createDraftRepo,
  createSettingsRepo,
} from '../lib/Storage/keyValueRepos';
import {readPreviewOptions} from './previewOptions';
import {openBrowserDatabase} from './standIns/browserDatabase';
import {browserDateTimePicker} from './standIns/browserDateTimePicker';
import {
  browserFiles,
  downloadShare,
  droppedFiles,
} from './standIns/browserFiles';
import {loadBrowserSkia} from './standIns/browserSkia';
import {createMemoryKeyValueStore} from './standIns/memoryKeyValueStore';

// Without this, dotlottie downloads its renderer from a CDN.
setWasmUrl('/dotlottie.wasm');

const options = readPreviewOptions();
const keyValueStore = options.scenario
  ? createMemoryKeyValueStore()
  : AsyncStorage;

const getNow = (): Date =>
  options.today
    ? toLocalDateTime(options.today, toTimeOfDay(new Date()))
    : new Date();

const dependencies: Dependencies = {
  openDatabase: () => openBrowserDatabase(options, toCalendarDate(getNow())),
  settingsRepo: createSettingsRepo(keyValueStore),
  draftRepo: createDraftRepo(keyValueStore),
  clock: {getNow},
  createId: () => crypto.randomUUID(),
  system: {
    getLanguage: () => options.language,
    openSettings: async () => console.info('The system settings would open'),
  },
  reminders: {
    getPermission: async () => options.permission,
    requestPermission: async () => options.permission,
    schedule: async notifications =>
      console.info('Scheduled reminders', notifications),
    cancelAll: async () => console.info('Scheduled reminders', []),
  },
  share: downloadShare,
  files: browserFiles,
  incomingFiles: droppedFiles,
  dateTimePicker: browserDateTimePicker,
  cardRenderer: createCardRenderer(loadBrowserSkia),
};

const Root: FC = () => <App dependencies={dependencies} />;

AppRegistry.registerComponent(appName, () => Root);
AppRegistry.runApplication(appName, {rootTag: document.getElementById('root')});
