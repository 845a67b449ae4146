import { COUNTDOWN_SEC, LEAD_IN_SEC, SECOND_MS } from '../src/constants/durations';
import type { MotionService } from '../src/services/types';
import { simulateSample, type SimulationOptions } from './simulatedMotion';

const SAMPLE_INTERVAL_MS = 20;
const GO_MS = (LEAD_IN_SEC + COUNTDOWN_SEC) * SECOND_MS;

interface FakeMotionOptions extends Partial<SimulationOptions> {
  isAvailable?: boolean;
  /** No samples arrive after this time. Like all times here, it counts from `subscribe`. */
  failsAtMs?: number;
}

/** By default, a user who pockets the phone during the lead-in and stands 9 times after "Go". */
export function createFakeMotion(options: FakeMotionOptions = {}): MotionService {
  const { isAvailable = true, failsAtMs = Infinity, ...overrides } = options;
  const simulation: SimulationOptions = {
    placement: 'pocket',
    standCount: 9,
    startMs: GO_MS + 500,
    durationMs: 29 * SECOND_MS,
    handlingEndMs: 6 * SECOND_MS,
    ...overrides,
  };

  return {
    checkAvailability: async () => isAvailable,
    subscribe(listener) {
      const subscribedAtMs = performance.now();
      const interval = setInterval(() => {
        const elapsedMs = performance.now() - subscribedAtMs;
        if (elapsedMs < failsAtMs) listener(simulateSample(elapsedMs, simulation));
      }, SAMPLE_INTERVAL_MS);
      return () => clearInterval(interval);
    },
  };
}
