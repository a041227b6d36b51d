import {useTranslation} from 'react-i18next';
import {useActionRunner} from './useActionRunner';
import {useToast} from './useOverlays';
import {useDependencies, useServices} from './useRuntime';

interface ReminderActions {
  /** Asks for permission; a denial shows a toast that leads to the system settings. */
  enableReminders: (onGranted?: () => void) => void;
  openSystemSettings: () => void;
}

export const useReminderActions = (): ReminderActions => {
  const {t} = useTranslation();
  const services = useServices();
  const {system} = useDependencies();
  const runAction = useActionRunner();
  const showToast = useToast();

  const openSystemSettings = (): Promise<void> =>
    runAction(() => system.openSettings(), t('errors.systemSettings'));

  return {
    openSystemSettings,
    enableReminders: onGranted =>
      runAction(async () => {
        if ((await services.enableReminders()) === 'granted') {
          onGranted?.();
        } else {
          showToast({
            message: t('errors.permissionDenied'),
            isError: true,
            action: {label: t('common.open'), onPress: openSystemSettings},
          });
        }
      }),
  };
};
