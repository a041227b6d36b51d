import {useEffect, useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../Common/Notice';
import {useActionRunner} from '../../Hooks/useActionRunner';
import {useToast} from '../../Hooks/useOverlays';
import {useReminderActions} from '../../Hooks/useReminderActions';
import {useServices} from '../../Hooks/useRuntime';
import {useSettings} from '../../Hooks/useStoreState';

/** Offers reminders the first time that it mounts, and never again. */
export const ReminderOffer: FC = () => {
  const {t} = useTranslation();
  const {reminderOffered, reminderTime} = useSettings();
  const {updateSettings} = useServices();
  const {enableReminders} = useReminderActions();
  const runAction = useActionRunner();
  const showToast = useToast();
  const [isVisible, setIsVisible] = useState(!reminderOffered);

  useEffect(() => {
    if (isVisible) {
      runAction(
        () => updateSettings({reminderOffered: true}),
        t('errors.settings'),
      );
    }
  }, [isVisible, runAction, updateSettings, t]);

  const acceptOffer = (): void => {
    setIsVisible(false);
    enableReminders(() =>
      showToast({message: t('toasts.remindersOn', {time: reminderTime})}),
    );
  };

  return (
    isVisible && (
      <Notice
        tone="primary"
        icon="bell"
        title={t('reminders.offerTitle')}
        message={t('reminders.offerMessage', {time: reminderTime})}
        actions={[
          {
            label: t('reminders.offerDecline'),
            onPress: () => setIsVisible(false),
          },
          {label: t('reminders.offerAccept'), onPress: acceptOffer},
        ]}
      />
    )
  );
};
