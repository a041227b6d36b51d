import {Linking} from 'react-native';
import {findBestLanguageTag} from 'react-native-localize';
import {LANGUAGES} from '../Domain/entities';
import type {System} from '../Interfaces/System';

export const nativeSystem: System = {
  getLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
  openSettings: () => Linking.openSettings(),
};
