import { createVariedData } from '../../../dev/scenarioData';
import { serializeDocument } from './document';

const SAVED_AT = '2027-03-10T17:00:00.000Z';

function stringifyDocument(data) {
  return JSON.stringify({ app: 'upstanding', formatVersion: 1, savedAt: SAVED_AT, data });
}

test('serializes to the same text as JSON.stringify', () => {
  const data = createVariedData('2027-03-10');

  expect(serializeDocument(data, Date.parse(SAVED_AT))).toBe(stringifyDocument(data));
});

test('serializes a record that was replaced since the last call', () => {
  const data = createVariedData('2027-03-10');
  serializeDocument(data, Date.parse(SAVED_AT));
  const editedData = { ...data, tests: data.tests.with(0, { ...data.tests[0], count: 42 }) };

  expect(serializeDocument(editedData, Date.parse(SAVED_AT))).toBe(stringifyDocument(editedData));
});
