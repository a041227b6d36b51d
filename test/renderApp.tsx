import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../App';
import {createTestDependencies, type TestOptions} from './testDependencies';

/** Runs the pending promises and the timers of the next few frames. */
export const flushUpdates = (milliseconds = 50) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

export const mountApp = async dependencies => {
  jest.useFakeTimers();
  render(<App dependencies={dependencies} />);
  await flushUpdates();
};

/** Renders the whole app on fakes, and returns them. */
export const renderApp = async (options?: TestOptions) => {
  const dependencies = await createTestDependencies(options);
  await mountApp(dependencies);
  return dependencies;
};

export const pressControl = async (role: string, name: string | RegExp) => {
  fireEvent.press(screen.getByRole(role, {name}));
  await flushUpdates();
};

export const pressButton = (name: string | RegExp) =>
  pressControl('button', name);
