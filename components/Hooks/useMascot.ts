import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Language, MascotTrigger} from '../../lib/Domain/entities';
import {pickMascotMessage, type MascotMessage} from '../../lib/Domain/mascot';
import {mascotMessages} from '../../locales/mascotMessages';
import type {Action} from '../Common/TextButton';
import {useToast} from './useOverlays';
import {useSettings} from './useStoreState';

// Toasts come from several screens, so the history is not component state.
const previousMessages = new Map<MascotTrigger, MascotMessage>();

const pickNextMessage = (trigger: MascotTrigger): MascotMessage => {
  const message = pickMascotMessage(
    mascotMessages,
    trigger,
    previousMessages.get(trigger),
    Math.random(),
  );
  previousMessages.set(trigger, message);
  return message;
};

const getMessageText = (message: MascotMessage, language: Language): string =>
  language === 'ja' ? message.textJa : message.textEn;

/** Picks a message when the screen gains focus or `trigger` changes. */
export const useMascotMessage = (trigger: MascotTrigger): string => {
  const {language} = useSettings();
  const [message, setMessage] = useState<MascotMessage | null>(null);
  useFocusEffect(
    useCallback(() => setMessage(pickNextMessage(trigger)), [trigger]),
  );
  return message?.trigger === trigger ? getMessageText(message, language) : '';
};

/** With the mascot off, the toast has plain text and no picture. */
export const useMascotToast = (): ((
  trigger: 'stepDone' | 'workDone',
  action?: Action,
) => void) => {
  const {t} = useTranslation();
  const {language, mascotEnabled} = useSettings();
  const showToast = useToast();
  return useCallback(
    (trigger, action) =>
      showToast(
        mascotEnabled
          ? {
              message: getMessageText(pickNextMessage(trigger), language),
              mascotTrigger: trigger,
              action,
            }
          : {message: t(`toasts.${trigger}`), action},
      ),
    [language, mascotEnabled, showToast, t],
  );
};
