/** One accelerometer reading in g, gravity included, in the sensor's own axes. */
export interface MotionSample {
  /** Milliseconds on the sensor's own clock. Spacing is uneven. */
  timeMs: number;
  x: number;
  y: number;
  z: number;
}

export interface StandDetector {
  /** Returns true when `sample` completes a stand. Always false before `startCounting`. */
  addSample(sample: MotionSample): boolean;
  /** Marks "Go". The user is seated now; earlier samples may include handling of the phone. */
  startCounting(): void;
  /** Marks the deadline. Returns true when an uncounted stand is more than halfway up. */
  finishCounting(): boolean;
}
