// Runs before each test file: fails a test that logs an error or a warning.
/* global jest, beforeEach, afterEach */

import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

// The sheet needs native layout, so its library supplies this mock. The
// end-to-end tests run the real sheet.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  default: require('./FakeBottomSheet').FakeBottomSheet,
}));

setUpTests();
configure({ asyncUtilTimeout: 3000 });

let loggedMessages = [];

function recordMessage(...values) {
  loggedMessages.push(format(...values));
}

// A test that expects a message replaces this with its own `jest.spyOn`.
beforeEach(() => {
  loggedMessages = [];
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(() => {
  if (loggedMessages.length > 0) {
    throw new Error(
      `Unexpected console output:\n${loggedMessages.join('\n\n')}`
    );
  }
});
