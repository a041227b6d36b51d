import fc from 'fast-check';
import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

fc.configureGlobal({seed: 20250501, numRuns: 200});

// Hermes has no Intl.PluralRules, so i18next must take its fallback here too.
delete Intl.PluralRules;

// The app logs each failure that a test injects as a warning. React reports
// mistakes as errors, so those fail the test.
beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(console, 'error').mockClear();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
});
