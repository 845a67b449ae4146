import { createStandDetector } from '../../src/services/motion/standDetector';
import type { MotionSample } from '../../src/services/motion/types';

interface DetectorRun {
  count: number;
  /** Times of the samples that reported a stand. Excludes a stand added at the deadline. */
  cueTimesMs: number[];
}

/** Drives a detector as the app does: "Go" precedes `samples`, and the deadline follows them. */
export function runDetector(
  samples: MotionSample[],
  leadInSamples: MotionSample[] = [],
): DetectorRun {
  const detector = createStandDetector();
  for (const sample of leadInSamples) detector.addSample(sample);
  detector.startCounting();
  const cueTimesMs: number[] = [];
  for (const sample of samples) {
    if (detector.addSample(sample)) cueTimesMs.push(sample.timeMs);
  }
  return { count: cueTimesMs.length + Number(detector.finishCounting()), cueTimesMs };
}
