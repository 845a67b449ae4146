import { toLocalDate } from '../time/localDate';
import type { ClockService } from '../types';

export function createDeviceClock(): ClockService {
  return {
    getWallTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => performance.now(),
    getLocalDate: () => toLocalDate(Date.now()),
  };
}
