import { ENTITLEMENT_KEY, USER_DATA_KEY } from '../../src/constants/storageKeys';
import { parseDocument } from '../../src/services/userData/document';

/** The data that a restart would load. */
export function readStoredData(device) {
  const result = parseDocument(device.storage.values.get(USER_DATA_KEY) ?? '');
  if (result.status !== 'parsed') throw new Error(`The stored document is "${result.status}"`);
  return result.document.data;
}

export function readStoredEntitlement(device) {
  return JSON.parse(device.storage.values.get(ENTITLEMENT_KEY) ?? 'null');
}

export function listSpokenTexts(device) {
  return device.speech.speak.mock.calls.map(([text]) => text);
}

export function isKeptAwake(device) {
  return device.keepAwake.setEnabled.mock.lastCall?.[0] ?? false;
}
