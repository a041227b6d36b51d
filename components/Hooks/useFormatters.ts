import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormatters, type Formatters} from '../../locales/formatters';
import {useSettings, useToday} from './useStoreState';

export const useFormatters = (): Formatters => {
  const {t} = useTranslation();
  const {language} = useSettings();
  const today = useToday();
  return useMemo(
    () => createFormatters(t, language, today),
    [t, language, today],
  );
};
