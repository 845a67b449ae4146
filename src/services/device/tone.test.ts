import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createDeviceTone } from './tone';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let tone, audiblePlayCount;

/** Like the native player, it is silent when played from the end of its source. */
function createFakePlayer() {
  let isAtStart = true;
  return {
    async seekTo(positionSec) {
      await Promise.resolve();
      isAtStart = positionSec === 0;
    },
    play() {
      audiblePlayCount += isAtStart ? 1 : 0;
      isAtStart = false;
    },
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  audiblePlayCount = 0;
  createAudioPlayer.mockImplementation(createFakePlayer);
  tone = createDeviceTone();
});

test('plays in silent mode and mixes with other audio', async () => {
  await tone.prepare();

  expect(setAudioModeAsync.mock.calls).toEqual([
    [{ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }],
  ]);
});

test('keeps the audio session active for speech after the tone', async () => {
  await tone.prepare();

  expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), {
    keepAudioSessionActive: true,
  });
});

test('creates one player for overlapping calls', async () => {
  await Promise.all([tone.prepare(), tone.prepare(), tone.play()]);

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

test('is audible on the second play', async () => {
  await tone.play();
  await tone.play();

  expect(audiblePlayCount).toBe(2);
});

test('plays after a failed prepare', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('Audio session busy'));
  await expect(tone.prepare()).rejects.toThrow('Audio session busy');
  await tone.play();

  expect(audiblePlayCount).toBe(1);
});
