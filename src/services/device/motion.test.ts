import { Accelerometer } from 'expo-sensors';

import { MOTION_FIRST_SAMPLE_TIMEOUT_MS, MOTION_SAMPLE_INTERVAL_MS } from '../../constants/device';
import { createDeviceMotion } from './motion';

jest.mock('expo-sensors', () => ({
  Accelerometer: {
    addListener: jest.fn(),
    isAvailableAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
  },
}));

const motion = createDeviceMotion();
let nativeListeners;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  nativeListeners = new Set();
  Accelerometer.isAvailableAsync.mockResolvedValue(true);
  Accelerometer.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Accelerometer.addListener.mockImplementation((listener) => {
    nativeListeners.add(listener);
    return { remove: () => nativeListeners.delete(listener) };
  });
});

afterEach(() => jest.useRealTimers());

function emitMeasurement() {
  nativeListeners.forEach((listener) => listener({ x: 0.1, y: -1, z: 0.2, timestamp: 12.5 }));
}

async function checkAvailability({ firstSampleDelayMs = 50 } = {}) {
  const availability = motion.checkAvailability();
  await jest.advanceTimersByTimeAsync(firstSampleDelayMs);
  emitMeasurement();
  return availability;
}

describe('subscribe', () => {
  test('converts the timestamp from seconds to milliseconds', () => {
    const listener = jest.fn();
    motion.subscribe(listener);
    emitMeasurement();

    expect(listener).toHaveBeenCalledWith({ timeMs: 12_500, x: 0.1, y: -1, z: 0.2 });
  });

  test('sets the sample interval', () => {
    motion.subscribe(jest.fn());

    expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(MOTION_SAMPLE_INTERVAL_MS);
  });
});

describe('checkAvailability', () => {
  test('is true when a sample arrives', async () => {
    expect(await checkAvailability()).toBe(true);
  });

  test('is false when no sample arrives before the timeout', async () => {
    expect(await checkAvailability({ firstSampleDelayMs: MOTION_FIRST_SAMPLE_TIMEOUT_MS })).toBe(
      false,
    );
  });

  test('is false without a sensor', async () => {
    Accelerometer.isAvailableAsync.mockResolvedValue(false);

    expect(await checkAvailability()).toBe(false);
  });

  test('is false when permission is denied', async () => {
    Accelerometer.requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await checkAvailability()).toBe(false);
  });

  test('is false when the native module fails', async () => {
    Accelerometer.isAvailableAsync.mockRejectedValue(new Error('Context lost'));

    expect(await checkAvailability()).toBe(false);
  });

  test.each([
    ['a sample', 50],
    ['the timeout', MOTION_FIRST_SAMPLE_TIMEOUT_MS],
  ])('releases the sensor after %s', async (_, firstSampleDelayMs) => {
    await checkAvailability({ firstSampleDelayMs });

    expect(nativeListeners.size).toBe(0);
  });
});
