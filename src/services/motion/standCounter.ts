import { UPRIGHT_TILT_DEG } from '../../constants/motion';
import { createHeightCounter } from './heightCounter';
import type { MotionFrame } from './motionFilter';
import type { RestPose } from './restTracker';
import { createTiltCounter } from './tiltCounter';
import { getAngleDeg } from './vector';

/** A trunk leans twice a stand, and the third peak allows for stands whose ending is ambiguous. */
const MAX_TILT_PEAKS_PER_TRUNK_STAND = 3;

export interface StandCounter {
  addFrame(frame: MotionFrame): void;
  /** Returns the best estimate so far. It can decrease when the inferred placement changes. */
  getCount(): number;
  /** Returns `getCount()`, plus one for a stand in progress that is more than halfway up. */
  getFinalCount(): number;
}

/** Counts by height and by tilt at once, and reports the count that suits the placement. */
export function createStandCounter(seatedPose: RestPose): StandCounter {
  const heightCounter = createHeightCounter(seatedPose);
  const tiltCounter = createTiltCounter();
  let countBeforeFirstTiltPeak = 0;

  function selectCount(heightCount: number, tiltPeakCount: number): number {
    const tiltCount = countBeforeFirstTiltPeak + tiltPeakCount;
    const trunkStandCount = heightCounter.getTrunkStandCount();
    const isOnTrunk = tiltCount <= MAX_TILT_PEAKS_PER_TRUNK_STAND * trunkStandCount;
    // Tilt misses most stands when the phone has moved in the pocket since the seated reference.
    const isTiltReliable = tiltPeakCount > 0 && tiltCount >= heightCount / 2;
    return isTiltReliable && !isOnTrunk ? tiltCount : heightCount;
  }

  return {
    addFrame(frame) {
      const tiltDeg = getAngleDeg(frame.gravity, seatedPose.gravity);
      heightCounter.addFrame(frame, tiltDeg);
      tiltCounter.addTilt(tiltDeg, frame.stepS);
      // Read only while seated, so that the stand of the first tilt peak is not included twice.
      if (tiltCounter.getCount() === 0 && tiltDeg < UPRIGHT_TILT_DEG / 2) {
        countBeforeFirstTiltPeak = heightCounter.getCount();
      }
    },
    getCount: () => selectCount(heightCounter.getCount(), tiltCounter.getCount()),
    getFinalCount: () =>
      selectCount(
        heightCounter.getCount() + Number(heightCounter.isPastHalfway()),
        tiltCounter.getCount() + Number(tiltCounter.isPastHalfway()),
      ),
  };
}
