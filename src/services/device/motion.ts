import { Accelerometer } from 'expo-sensors';

import { MOTION_FIRST_SAMPLE_TIMEOUT_MS, MOTION_SAMPLE_INTERVAL_MS } from '../../constants/device';
import type { MotionSample } from '../motion/types';
import type { MotionService, Unsubscribe } from '../types';

function subscribeToSamples(listener: (sample: MotionSample) => void): Unsubscribe {
  Accelerometer.setUpdateInterval(MOTION_SAMPLE_INTERVAL_MS);
  const subscription = Accelerometer.addListener(({ x, y, z, timestamp: timeSec }) => {
    listener({ timeMs: timeSec * 1000, x, y, z });
  });
  return () => subscription.remove();
}

/** Resolves to whether a sample arrives before the timeout. */
function waitForSample(): Promise<boolean> {
  return new Promise((resolve) => {
    const unsubscribe = subscribeToSamples(() => finishWaiting(true));
    const timeoutId = setTimeout(() => finishWaiting(false), MOTION_FIRST_SAMPLE_TIMEOUT_MS);

    function finishWaiting(hasSample: boolean): void {
      clearTimeout(timeoutId);
      unsubscribe();
      resolve(hasSample);
    }
  });
}

async function checkAvailability(): Promise<boolean> {
  try {
    if (!(await Accelerometer.isAvailableAsync())) {
      return false;
    }
    const { granted } = await Accelerometer.requestPermissionsAsync();
    // A sensor that the system has switched off still reports as available and permitted.
    return granted && (await waitForSample());
  } catch {
    return false;
  }
}

export function createDeviceMotion(): MotionService {
  return { checkAvailability, subscribe: subscribeToSamples };
}
