import { COLD_START_DURATION_S, HANDLING_TIMEOUT_S } from '../../constants/motion';
import { createMotionFilter, type MotionFrame } from './motionFilter';
import { createRecoveringCounter } from './recoveringCounter';
import { createRestTracker, type RestPose } from './restTracker';
import type { StandCounter } from './standCounter';
import type { StandDetector } from './types';

type Phase =
  | { name: 'leadIn' }
  | { name: 'awaitingRest'; remainingS: number }
  | { name: 'counting'; counter: StandCounter }
  | { name: 'finished' };

function createCountingPhase(seatedPose: RestPose): Phase {
  return { name: 'counting', counter: createRecoveringCounter(seatedPose) };
}

/** Creates a detector for one test. Time and memory per sample are constant. */
export function createStandDetector(): StandDetector {
  const filter = createMotionFilter();
  const restTracker = createRestTracker();
  let phase: Phase = { name: 'leadIn' };
  let reportedCount = 0;

  function awaitRest(frame: MotionFrame, remainingS: number): Phase {
    restTracker.addFrame(frame);
    const hasTimedOut = remainingS <= frame.stepS;
    const seatedPose = hasTimedOut ? restTracker.getCurrentPose() : restTracker.getRecentRest();
    return seatedPose === null
      ? { name: 'awaitingRest', remainingS: remainingS - frame.stepS }
      : createCountingPhase(seatedPose);
  }

  /** A reported stand cannot be withdrawn, so after an overcount the next stand is not reported. */
  function reportStand(estimatedCount: number): boolean {
    if (estimatedCount <= reportedCount) return false;
    reportedCount += 1;
    return true;
  }

  return {
    addSample(sample) {
      const frame = filter.addSample(sample);
      if (frame === null) return false;
      switch (phase.name) {
        case 'leadIn':
          restTracker.addFrame(frame);
          return false;
        case 'awaitingRest':
          phase = awaitRest(frame, phase.remainingS);
          return false;
        case 'counting':
          phase.counter.addFrame(frame);
          return reportStand(phase.counter.getCount());
        case 'finished':
          return false;
      }
    },
    startCounting() {
      if (phase.name !== 'leadIn') return;
      const seatedPose = restTracker.getRecentRest();
      const hasLeadIn = restTracker.getCurrentPose() !== null;
      const timeoutS = hasLeadIn ? HANDLING_TIMEOUT_S : COLD_START_DURATION_S;
      phase =
        seatedPose === null
          ? { name: 'awaitingRest', remainingS: timeoutS }
          : createCountingPhase(seatedPose);
    },
    finishCounting() {
      const hasFinalStand = phase.name === 'counting' && reportStand(phase.counter.getFinalCount());
      phase = { name: 'finished' };
      return hasFinalStand;
    },
  };
}
