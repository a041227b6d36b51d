import {createInstance, type i18n as I18n} from 'i18next';
import type {Language} from '../lib/Domain/entities';
import {en} from './en';
import {ja} from './ja';

export const createI18n = (language: Language): I18n => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: {en: {translation: en}, ja: {translation: ja}},
    initAsync: false,
    // Nothing renders HTML, so escaping would only corrupt the user's text.
    interpolation: {escapeValue: false},
  });
  return i18n;
};
