import { createSampleData } from '../../dev/sampleData';
import { createPlanData } from '../../dev/scenarioData';
import { isKeptAwake, listSpokenTexts } from '../support/deviceQueries';
import { press } from '../support/gestures';
import { completeRemainingSets, startSession } from '../support/planActions';
import { getSummary } from '../support/queries';
import { renderApp } from '../support/renderApp';
import {
  completeTest,
  COUNTDOWN_MS,
  openTestSetup,
  startTest,
  STOP_SCREEN_MS,
  tapCountButton,
  TEST_MS,
} from '../support/standTestActions';
import { createTestDevice } from '../support/testDevice';
import { advanceTime, advanceTimeTo, TODAY } from '../support/time';

describe('in a test', () => {
  test('the countdown, each count and the end are spoken', async () => {
    const device = await renderApp();

    await completeTest(2);

    expect(listSpokenTexts(device)).toEqual(['3', '2', '1', 'Go', '1', '2', 'Stop. Sit down.']);
  });

  test('each tap gives one pulse', async () => {
    const device = await renderApp();
    await startTest();
    device.haptics.playPulse.mockClear();

    await tapCountButton(4);

    expect(device.haptics.playPulse).toHaveBeenCalledTimes(4);
  });

  test('the deadline gives the tone and a long vibration', async () => {
    const device = await renderApp();
    await startTest();
    device.haptics.playAlert.mockClear();

    await advanceTime(TEST_MS);

    expect(device.tone.play).toHaveBeenCalledTimes(1);
    expect(device.haptics.playAlert).toHaveBeenCalledTimes(1);
  });

  test('opening the result does not cut the end cue', async () => {
    const device = await renderApp();

    await completeTest(2);

    expect(device.speech.stop).not.toHaveBeenCalled();
  });

  test('with voice and vibration off, only the tone plays', async () => {
    const data = createSampleData({}, { voiceOn: false, hapticsOn: false });
    const device = await renderApp({ data });

    await completeTest(2);

    expect(device.speech.speak).not.toHaveBeenCalled();
    expect(device.haptics.playPulse).not.toHaveBeenCalled();
    expect(device.haptics.playAlert).not.toHaveBeenCalled();
    expect(device.tone.play).toHaveBeenCalledTimes(1);
  });

  test('with the voice off, the screen reader announces the countdown and each count', async () => {
    const { accessibility } = await renderApp({ data: createSampleData({}, { voiceOn: false }) });

    await startTest();
    await tapCountButton(2);

    expect(accessibility.announce.mock.calls.flat()).toEqual(['3', '2', '1', 'Go', '1', '2']);
  });

  test('with the voice on, the screen reader does not repeat it', async () => {
    const { accessibility } = await renderApp();

    await startTest();
    await tapCountButton(2);

    expect(accessibility.announce).not.toHaveBeenCalled();
  });

  test.each([
    ['rejects', () => Promise.reject(new Error('Simulated cue failure'))],
    ['never settles', () => new Promise(() => {})],
    [
      'throws',
      () => {
        throw new Error('Simulated cue failure');
      },
    ],
  ])('the test completes when every cue %s', async (_name, failingCue) => {
    const device = createTestDevice({
      speech: { prepare: failingCue, speak: failingCue, stop: failingCue },
      tone: { prepare: failingCue, play: failingCue },
      haptics: { playPulse: failingCue, playAlert: failingCue },
    });
    await renderApp({ device });

    await completeTest(5);

    expect(getSummary('5 stands')).toBeOnTheScreen();
  });

  test('the screen stays awake from the countdown until the result', async () => {
    const device = await renderApp();
    await openTestSetup();
    expect(isKeptAwake(device)).toBe(false);

    await press('Start');
    expect(isKeptAwake(device)).toBe(true);

    await advanceTime(COUNTDOWN_MS + TEST_MS + STOP_SCREEN_MS);
    expect(device.keepAwake.setEnabled.mock.calls).toEqual([[true], [false]]);
  });
});

describe('in Test setup', () => {
  test('speech and the tone are prepared before Start', async () => {
    const device = await renderApp();

    await openTestSetup();

    expect(device.speech.prepare).toHaveBeenCalled();
    expect(device.tone.prepare).toHaveBeenCalled();
  });

  test('the how-to is spoken on request, even with the voice off', async () => {
    const device = await renderApp({ data: createSampleData({}, { voiceOn: false }) });
    await openTestSetup();

    await press('Listen');

    expect(listSpokenTexts(device)).toEqual([expect.stringContaining('Put a stable chair')]);
  });

  test('leaving stops the how-to', async () => {
    const device = await renderApp();
    await openTestSetup();
    await press('Listen');

    await press('Back');

    expect(device.speech.stop).toHaveBeenCalled();
  });

  test('Start stops the how-to when the voice is off', async () => {
    const device = await renderApp({ data: createSampleData({}, { voiceOn: false }) });
    await openTestSetup();
    await press('Listen');

    await press('Start');

    expect(device.speech.stop).toHaveBeenCalled();
  });
});

describe('in a session', () => {
  const data = createPlanData(TODAY, 0, { baseline: { count: 5 } });

  test('each step is spoken', async () => {
    const device = await renderApp({ data });

    await startSession();
    await press('Set done');
    await advanceTime(85_000);
    await press('Start set 2');
    await press('Finish day');

    expect(listSpokenTexts(device)).toEqual([
      'Set 1 of 2. Stand up 4 times. Holding the chair.',
      'Sit and rest for 85 seconds.',
      '10 seconds left.',
      'Your rest is over. Start set 2 when you are ready.',
      'Set 2 of 2. Stand up 4 times. Holding the chair.',
      'Day 1 is done. Well done.',
    ]);
    expect(device.speech.stop).not.toHaveBeenCalled();
  });

  test('the rest ends with one tone', async () => {
    const device = await renderApp({ data });
    await startSession();
    await press('Set done');

    await advanceTime(100_000);

    expect(device.tone.play).toHaveBeenCalledTimes(1);
  });

  test('no rest cue plays after leaving', async () => {
    const device = await renderApp({ data });
    await startSession();
    await press('Set done');

    await press('Leave');
    await press('Yes, leave');
    await advanceTime(100_000);

    expect(device.tone.play).not.toHaveBeenCalled();
  });

  test('the screen stays awake until the day is recorded', async () => {
    const device = await renderApp({ data });

    await startSession();
    expect(isKeptAwake(device)).toBe(true);

    await completeRemainingSets();
    expect(device.keepAwake.setEnabled.mock.calls).toEqual([[true], [false]]);
  });

  test('a session that is inactive for 10 minutes lets the screen sleep', async () => {
    const device = await renderApp({ data });
    await startSession();

    await advanceTimeTo(TODAY, '09:11');

    expect(isKeptAwake(device)).toBe(false);
  });

  test('leaving lets the screen sleep', async () => {
    const device = await renderApp({ data });
    await startSession();

    await press('Leave');

    expect(device.keepAwake.setEnabled.mock.calls).toEqual([[true], [false]]);
  });
});
