import {
  MAX_TILT_DEG,
  PEAK_TILT_RATE_FRACTION,
  SEATED_TILT_FRACTION,
  SMOOTHING_TIME_CONSTANT_S,
  UPRIGHT_TILT_DEG,
  UPRIGHT_TILT_FRACTION,
} from '../../constants/motion';

const TILT_LAG_S = 2 * SMOOTHING_TIME_CONSTANT_S;

interface TiltCounter {
  /** `tiltDeg` is the angle between gravity and the seated direction. */
  addTilt(tiltDeg: number, stepS: number): void;
  getCount(): number;
  /** Returns true when an uncounted rise is more than halfway up, allowing for filter lag. */
  isPastHalfway(): boolean;
}

/** Counts peaks of tilt, with hysteresis. Made for the thigh, which turns upright once a stand. */
export function createTiltCounter(): TiltCounter {
  let count = 0;
  let isStanding = false;
  let usualPeakDeg: number | null = null;
  let tiltDeg = 0;
  let rateDegPerS = 0;
  let peakDeg = 0;
  let peakRateDegPerS = 0;

  function trackRise(): void {
    const uprightDeg = Math.min(
      UPRIGHT_TILT_DEG,
      UPRIGHT_TILT_FRACTION * (usualPeakDeg ?? Infinity),
    );
    peakRateDegPerS = tiltDeg < uprightDeg / 2 ? 0 : Math.max(peakRateDegPerS, rateDegPerS);
    if (tiltDeg > uprightDeg && rateDegPerS < PEAK_TILT_RATE_FRACTION * peakRateDegPerS) {
      count += 1;
      isStanding = true;
      peakDeg = Math.min(tiltDeg, MAX_TILT_DEG);
    }
  }

  function trackDescent(): void {
    peakDeg = Math.min(Math.max(peakDeg, tiltDeg), MAX_TILT_DEG);
    if (tiltDeg < SEATED_TILT_FRACTION * peakDeg) {
      isStanding = false;
      peakRateDegPerS = 0;
      usualPeakDeg = ((usualPeakDeg ?? peakDeg) + peakDeg) / 2;
    }
  }

  return {
    addTilt(nextTiltDeg, stepS) {
      rateDegPerS = (nextTiltDeg - tiltDeg) / stepS;
      tiltDeg = nextTiltDeg;
      if (isStanding) trackDescent();
      else trackRise();
    },
    getCount: () => count,
    isPastHalfway() {
      const halfwayDeg = usualPeakDeg === null ? UPRIGHT_TILT_DEG : usualPeakDeg / 2;
      return !isStanding && tiltDeg + rateDegPerS * TILT_LAG_S > halfwayDeg;
    },
  };
}
