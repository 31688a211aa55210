import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The default timeout of one second is too short on a machine with two cores.
configure({ asyncUtilTimeout: 15_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** The app logs the failures that tests inject, and react-native-sortables has no layout here. */
const EXPECTED_WARNING =
  /^(Failed to |\[Reanimated\] (animatedRef is not initialized|Dependencies should))/;

const printWarning = console.warn;
console.warn = (...values) => {
  if (!EXPECTED_WARNING.test(String(values[0]))) {
    printWarning(...values);
  }
};
