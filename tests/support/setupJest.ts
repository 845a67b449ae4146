import { format } from 'node:util';

// The real provider renders nothing until the native view reports its insets.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

let consoleErrors = [];

beforeEach(() => {
  consoleErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...values) => {
    consoleErrors.push(format(...values));
  });
});

afterEach(() => {
  expect(consoleErrors).toEqual([]);
});
