import {useEffect} from 'react';
import {AppState} from 'react-native';
import {getMillisecondsUntilMidnight} from '../../lib/Domain/dates';
import {useDependencies, useRuntime} from './useRuntime';

/** Refreshes the date and the notification permission on foreground and at local midnight. */
export const useEnvironmentRefresh = (): void => {
  const {clock} = useDependencies();
  const {refreshEnvironment} = useRuntime();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const startMidnightTimer = (): void => {
      timer = setTimeout(
        handleRefresh,
        getMillisecondsUntilMidnight(clock.getNow()),
      );
    };
    const handleRefresh = (): void => {
      refreshEnvironment();
      // Timers do not advance in the background, so each refresh restarts it.
      clearTimeout(timer);
      startMidnightTimer();
    };

    startMidnightTimer();
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        handleRefresh();
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, refreshEnvironment]);
};
