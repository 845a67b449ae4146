import { format } from 'node:util';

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
