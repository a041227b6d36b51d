// @ts-check
// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {AppRegistry} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {App} from './App';
import {name as appName} from './app.json';
import {cacheFiles} from './lib/Device/cacheFiles';
import {linkingIncomingFiles} from './lib/Device/linkingIncomingFiles';
import {nativeDateTimePicker} from './lib/Device/nativeDateTimePicker';
import {nativeShare} from './lib/Device/nativeShare';
import {nativeSystem} from './lib/Device/nativeSystem';
import {
  notifeeReminders,
  registerReminderBackgroundHandler,
} from './lib/Device/notifeeReminders';
import {openOpSqliteDriver} from './lib/Device/opSqliteDriver';
import {loadSkiaResources} from './lib/Device/skiaResources';
import {createCardRenderer} from './lib/ShareCard/cardRenderer';
import {createDraftRepo, createSettingsRepo} from './lib/Storage/keyValueRepos';
import {openSqlDatabase} from './lib/Storage/sqlDatabase';

/** @type {import('./lib/Interfaces/Dependencies').Dependencies} */
const dependencies = {
  openDatabase: async () => openSqlDatabase(openOpSqliteDriver()),
  settingsRepo: createSettingsRepo(AsyncStorage),
  draftRepo: createDraftRepo(AsyncStorage),
  clock: {getNow: () => new Date()},
  createId: () => createUuid(),
  system: nativeSystem,
  reminders: notifeeReminders,
  share: nativeShare,
  files: cacheFiles,
  incomingFiles: linkingIncomingFiles,
  dateTimePicker: nativeDateTimePicker,
  cardRenderer: createCardRenderer(loadSkiaResources),
};

const Root = () => <App dependencies={dependencies} />;

registerReminderBackgroundHandler();
AppRegistry.registerComponent(appName, () => Root);
