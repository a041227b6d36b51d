import {act, render, screen} from '@testing-library/react-native';
import {AppState, BackHandler} from 'react-native';
import {App} from '../App';
import {createTestDependencies, type TestOptions} from './testDependencies';

const appStateListeners = new Set();
const backListeners = new Set();

const trackListeners = (emitter, listeners) =>
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });

/** Renders the results of the pending promises, then runs a few frames of timers. */
export const flushUpdates = async (milliseconds = 50) => {
  await act(async () => {});
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
};

export const mountApp = async dependencies => {
  jest.useFakeTimers();
  trackListeners(AppState, appStateListeners);
  trackListeners(BackHandler, backListeners);
  render(<App dependencies={dependencies} />);
  await flushUpdates();
};

/** Renders the whole app on fakes, and returns them. */
export const renderApp = async (options?: TestOptions) => {
  const dependencies = await createTestDependencies(options);
  await mountApp(dependencies);
  return dependencies;
};

/** Discards all state except what the fakes have stored. */
export const restartApp = async dependencies => {
  screen.unmount();
  await mountApp(dependencies);
};

export const returnToForeground = async () => {
  act(() => appStateListeners.forEach(listener => listener('active')));
  await flushUpdates();
};

/** Android calls the newest listener first, until one returns true. */
export const pressAndroidBack = async () => {
  act(() => {
    [...backListeners].reverse().some(listener => listener());
  });
  await flushUpdates();
};
