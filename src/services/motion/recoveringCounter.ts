import { LATE_PLACEMENT_ANGLE_DEG, LATE_PLACEMENT_WINDOW_S } from '../../constants/motion';
import type { MotionFrame } from './motionFilter';
import { createRestTracker, type RestPose } from './restTracker';
import { createStandCounter, type StandCounter } from './standCounter';
import { getAngleDeg } from './vector';

/** Two working counters differ by up to one stand, because they can count in opposite phase. */
const MAX_PHASE_DIFFERENCE = 1;

/**
 * Guards against a `seatedPose` that was really the phone held still in the hand. A rest in another
 * direction soon after "Go" starts a second counter, which is used if the first falls behind it.
 */
export function createRecoveringCounter(seatedPose: RestPose): StandCounter {
  const primaryCounter = createStandCounter(seatedPose);
  const restTracker = createRestTracker();
  let lateCounter: StandCounter | null = null;
  let elapsedS = 0;

  function detectLatePlacement(frame: MotionFrame): void {
    elapsedS += frame.stepS;
    if (elapsedS > LATE_PLACEMENT_WINDOW_S) return;
    restTracker.addFrame(frame);
    const rest = restTracker.getRecentRest();
    if (rest !== null && getAngleDeg(rest.gravity, seatedPose.gravity) > LATE_PLACEMENT_ANGLE_DEG) {
      lateCounter = createStandCounter(rest);
    }
  }

  function selectCounter(): StandCounter {
    if (lateCounter === null) return primaryCounter;
    const lead = lateCounter.getCount() - primaryCounter.getCount();
    return lead > MAX_PHASE_DIFFERENCE ? lateCounter : primaryCounter;
  }

  return {
    addFrame(frame) {
      primaryCounter.addFrame(frame);
      if (lateCounter === null) detectLatePlacement(frame);
      else lateCounter.addFrame(frame);
    },
    getCount: () => selectCounter().getCount(),
    getFinalCount: () => selectCounter().getFinalCount(),
  };
}
