import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from './useOverlays';

/** Shows the error toast when `action` rejects. `errorMessage` defaults to the failed-save text. */
type RunAction = (
  action: () => Promise<unknown>,
  errorMessage?: string,
) => Promise<void>;

export const useActionRunner = (): RunAction => {
  const {t} = useTranslation();
  const showToast = useToast();
  return useCallback(
    async (action, errorMessage) => {
      try {
        await action();
      } catch (error) {
        console.warn('A user action failed', error);
        showToast({message: errorMessage ?? t('errors.save'), isError: true});
      }
    },
    [showToast, t],
  );
};

/** Like `useActionRunner`, but ignores a call while the previous one is running. */
export const useExclusiveAction = (): {
  runAction: RunAction;
  isRunning: boolean;
} => {
  const runAction = useActionRunner();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state update renders.
  const isLocked = useRef(false);
  return {
    isRunning,
    async runAction(action, errorMessage) {
      if (isLocked.current) {
        return;
      }
      isLocked.current = true;
      setIsRunning(true);
      await runAction(action, errorMessage);
      isLocked.current = false;
      setIsRunning(false);
    },
  };
};
