import * as Speech from 'expo-speech';

import { SPEECH_ENGINE_TIMEOUT_MS } from '../../constants/device';
import { createDeviceSpeech } from './speech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const ENGINE_STARTUP_MS = 1000;

let speech, utteranceQueue;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  utteranceQueue = [];
  Speech.getAvailableVoicesAsync.mockResolvedValue([]);
  Speech.speak.mockImplementation((text) => utteranceQueue.push(text));
  Speech.stop.mockImplementation(async () => (utteranceQueue = []));
  speech = createDeviceSpeech();
});

afterEach(() => jest.useRealTimers());

function delayEngineStartup() {
  Speech.getAvailableVoicesAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, ENGINE_STARTUP_MS, [])),
  );
}

test('speaks in English whatever the system language', async () => {
  await speech.speak('Go');

  expect(Speech.speak).toHaveBeenCalledWith('Go', { language: 'en' });
});

test('interrupts the previous utterance', async () => {
  await speech.speak('1');
  await speech.speak('2');

  expect(utteranceQueue).toEqual(['2']);
});

test('stop interrupts the current utterance', async () => {
  await speech.speak('1');
  await speech.stop();

  expect(utteranceQueue).toEqual([]);
});

test('speaks only the latest text requested while the engine starts', async () => {
  delayEngineStartup();
  speech.speak('3');
  await jest.advanceTimersByTimeAsync(ENGINE_STARTUP_MS / 2);
  speech.speak('2');
  await jest.advanceTimersByTimeAsync(ENGINE_STARTUP_MS / 2);

  expect(Speech.speak.mock.calls.map(([text]) => text)).toEqual(['2']);
});

test('stop cancels text that waits for the engine', async () => {
  delayEngineStartup();
  speech.speak('3');
  await speech.stop();
  await jest.advanceTimersByTimeAsync(ENGINE_STARTUP_MS);

  expect(Speech.speak).not.toHaveBeenCalled();
});

test('prepare resolves at the timeout when the engine never answers', async () => {
  Speech.getAvailableVoicesAsync.mockReturnValue(new Promise(() => {}));
  const onPrepared = jest.fn();
  speech.prepare().then(onPrepared);
  await jest.advanceTimersByTimeAsync(SPEECH_ENGINE_TIMEOUT_MS);

  expect(onPrepared).toHaveBeenCalled();
});

test('speaks even when listing the voices fails', async () => {
  Speech.getAvailableVoicesAsync.mockRejectedValue(new Error('No voices'));
  await speech.speak('Go');

  expect(utteranceQueue).toEqual(['Go']);
});

test('starts the engine once', async () => {
  await speech.prepare();
  await speech.speak('Go');

  expect(Speech.getAvailableVoicesAsync).toHaveBeenCalledTimes(1);
});
