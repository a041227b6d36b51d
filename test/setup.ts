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
