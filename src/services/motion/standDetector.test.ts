import { simulateSample } from '../../../dev/simulatedMotion';
import { createStandDetector } from './standDetector';

const GO_MS = 13_000;
const TEST_MS = 30_000;
const DEADLINE_MS = GO_MS + TEST_MS;
/** With the default 10 stands, each cycle takes 3 s and its rise 1.44 s. */
const CYCLE_MS = 3000;
const RISE_MS = 1440;
const LAST_RISE_START_MS = DEADLINE_MS - CYCLE_MS;
/** Skips the first cycle, and keeps the pace of the other 9. */
const LATE_START = { standCount: 9, startMs: GO_MS + CYCLE_MS, durationMs: TEST_MS - CYCLE_MS };
/** The angle through which the simulated thigh turns in a full rise. */
const THIGH_ROTATION_RAD = 1.35;

function generateSamples(options, getStepMs = (_index) => 20) {
  const simulation = { standCount: 10, startMs: GO_MS, durationMs: TEST_MS, ...options };
  const samples = [];
  for (let timeMs = 0; timeMs < DEADLINE_MS; timeMs += getStepMs(samples.length)) {
    samples.push(simulateSample(timeMs, simulation));
  }
  return samples;
}

/** Returns `first` up to `timeMs` and `second` from then on. */
function spliceSamples(first, second, timeMs) {
  return [
    ...first.filter((sample) => sample.timeMs < timeMs),
    ...second.filter((sample) => sample.timeMs >= timeMs),
  ];
}

function runTest(samples, deadlineMs = DEADLINE_MS) {
  const detector = createStandDetector();
  const leadInCues = samples.filter(
    (sample) => sample.timeMs < GO_MS && detector.addSample(sample),
  );
  detector.startCounting();
  const cueTimesMs = samples
    .filter(({ timeMs }) => timeMs >= GO_MS && timeMs <= deadlineMs)
    .filter((sample) => detector.addSample(sample))
    .map((sample) => sample.timeMs);
  const count = leadInCues.length + cueTimesMs.length + Number(detector.finishCounting());
  return { count, cueTimesMs };
}

/** Feeds every sample after "Go", whatever its timestamp. */
function countWithoutLeadIn(samples) {
  const detector = createStandDetector();
  detector.startCounting();
  const cues = samples.filter((sample) => detector.addSample(sample));
  return cues.length + Number(detector.finishCounting());
}

function rotateAboutX({ timeMs, x, y, z }, angleRad) {
  const [cosine, sine] = [Math.cos(angleRad), Math.sin(angleRad)];
  return { timeMs, x, y: y * cosine - z * sine, z: y * sine + z * cosine };
}

describe.each(['pocket', 'chest'])('with the phone at the %s', (placement) => {
  describe('counting', () => {
    test.each(Array.from({ length: 33 }, (_, index) => index + 3))(
      'counts %i stands in 30 s',
      (standCount) => {
        expect(runTest(generateSamples({ placement, standCount })).count).toBe(standCount);
      },
    );

    test('counts nothing while the user sits still', () => {
      expect(runTest(generateSamples({ placement, standCount: 0 })).count).toBe(0);
    });

    test('counts nothing when the user only lifts off the seat', () => {
      expect(runTest(generateSamples({ placement, riseFraction: 0.1 })).count).toBe(0);
    });

    test('keeps counting when the user slows to half the pace', () => {
      const halfTimeMs = GO_MS + TEST_MS / 2;
      const first = generateSamples({ placement, standCount: 8 });
      const second = generateSamples({ placement, standCount: 4 });
      expect(runTest(spliceSamples(first, second, halfTimeMs)).count).toBe(6);
    });

    test('cues each stand within 0.5 s of upright', () => {
      const { cueTimesMs } = runTest(generateSamples({ placement }));
      const errorsMs = cueTimesMs.map((timeMs, index) =>
        Math.abs(timeMs - (GO_MS + index * CYCLE_MS + RISE_MS)),
      );
      expect(errorsMs).toHaveLength(10);
      expect(Math.max(...errorsMs)).toBeLessThan(500);
    });
  });

  describe('lead-in', () => {
    test('ignores stands made before "Go"', () => {
      const samples = generateSamples({
        placement,
        standCount: 3,
        startMs: 1000,
        durationMs: 9000,
      });
      expect(runTest(samples).count).toBe(0);
    });

    test.each([10_000, 12_500, 13_000])('ignores handling that ends at %i ms', (handlingEndMs) => {
      const samples = generateSamples({ placement, handlingEndMs, startMs: GO_MS + 400 });
      expect(runTest(samples).count).toBe(10);
    });

    test('waits for the phone to settle when handling continues after "Go"', () => {
      const samples = generateSamples({ placement, handlingEndMs: GO_MS + 1500, ...LATE_START });
      expect(runTest(samples).count).toBe(9);
    });

    test('recovers when the phone is held still until "Go" and placed afterwards', () => {
      const samples = generateSamples({ placement, ...LATE_START }).map((sample) => {
        const heldFraction = Math.min(1, Math.max(0, (GO_MS + 1000 - sample.timeMs) / 1000));
        return rotateAboutX(sample, 1.6 * heldFraction);
      });
      expect(runTest(samples).count).toBe(9);
    });

    test('counts the first stand of a user who starts just before "Go"', () => {
      expect(runTest(generateSamples({ placement, startMs: GO_MS - 300 })).count).toBe(10);
    });

    test('needs no samples before "Go"', () => {
      const samples = generateSamples({ placement }).filter(({ timeMs }) => timeMs > GO_MS - 500);
      expect(countWithoutLeadIn(samples)).toBe(10);
    });
  });

  describe('deadline', () => {
    test.each([
      ['omits a stand less than halfway up', 0.4, 9],
      ['counts a stand more than halfway up', 0.75, 10],
      ['counts a stand that has just finished', 1, 10],
      ['counts a stand once when the user is sitting down again', 1.4, 10],
    ])('%s', (_name, riseTimeFraction, expectedCount) => {
      const deadlineMs = LAST_RISE_START_MS + riseTimeFraction * RISE_MS;
      expect(runTest(generateSamples({ placement }), deadlineMs).count).toBe(expectedCount);
    });
  });

  describe('orientation', () => {
    test.each([
      ['a rotation', (sample) => rotateAboutX(sample, 2.1)],
      ['a sign flip', ({ timeMs, x, y, z }) => ({ timeMs, x: -x, y: -y, z: -z })],
      ['swapped axes', ({ timeMs, x, y, z }) => ({ timeMs, x: z, y: x, z: y })],
    ])('cues at the same times under %s', (_name, transformSample) => {
      const samples = generateSamples({ placement });
      expect(runTest(samples.map(transformSample))).toEqual(runTest(samples));
    });
  });

  describe('sensor faults', () => {
    test.each([
      ['25 Hz with jitter', (index) => 40 + 15 * Math.sin(index * 2.4)],
      ['200 Hz', () => 5],
      ['50 Hz with a 200 ms gap every 2 s', (index) => (index % 90 === 0 ? 200 : 20)],
    ])('counts at %s', (_name, getStepMs) => {
      expect(runTest(generateSamples({ placement }, getStepMs)).count).toBe(10);
    });

    test.each([0.03, -0.03])('counts with a calibration offset of %f g', (offsetG) => {
      expect(runTest(generateSamples({ placement, offsetG })).count).toBe(10);
    });

    test('counts through hand tremor', () => {
      expect(runTest(generateSamples({ placement, tremorG: 0.1 })).count).toBe(10);
    });

    test('does not count hand tremor', () => {
      expect(runTest(generateSamples({ placement, standCount: 0, tremorG: 0.1 })).count).toBe(0);
    });

    test('loses only the stands inside a long gap', () => {
      const samples = generateSamples({ placement }).filter(
        ({ timeMs }) => timeMs < GO_MS + 2 * CYCLE_MS || timeMs > GO_MS + 4 * CYCLE_MS,
      );
      expect(runTest(samples).count).toBe(8);
    });

    test.each([{ x: NaN }, { y: Infinity }, { z: 1e200 }, { timeMs: NaN }, { x: 0, y: 0, z: 0 }])(
      'skips samples with %o',
      (fault) => {
        const samples = generateSamples({ placement }).map((sample, index) =>
          index % 25 === 0 ? { ...sample, ...fault } : sample,
        );
        expect(countWithoutLeadIn(samples)).toBe(10);
      },
    );

    test('skips samples with a repeated timestamp', () => {
      const samples = generateSamples({ placement });
      expect(runTest(samples.flatMap((sample) => [sample, sample]))).toEqual(runTest(samples));
    });

    test('continues after the sensor clock resets', () => {
      const samples = generateSamples({ placement }).map((sample) => ({
        ...sample,
        timeMs: sample.timeMs % 20_000,
      }));
      expect(countWithoutLeadIn(samples)).toBe(10);
    });
  });
});

test('does not count leaning forward and back with the phone at the chest', () => {
  expect(runTest(generateSamples({ placement: 'chest', riseFraction: 0 })).count).toBe(0);
});

test('does not count half rises after full ones with the phone in a pocket', () => {
  const full = generateSamples({ placement: 'pocket' });
  const half = generateSamples({ placement: 'pocket', riseFraction: 0.5 });
  expect(runTest(spliceSamples(full, half, GO_MS + 7 * CYCLE_MS)).count).toBe(7);
});

test('counts by height when the phone tilts too little in the pocket', () => {
  expect(runTest(generateSamples({ placement: 'pocket', riseFraction: 0.75 })).count).toBe(10);
});

describe('a single low rise that ends still tilted', () => {
  const riseFraction = 0.7;
  const samples = generateSamples({
    placement: 'pocket',
    standCount: 1,
    durationMs: 1800,
    riseFraction,
  });
  const topMs = GO_MS + 880;

  test('is not counted when the user drops straight back', () => {
    expect(runTest(samples).count).toBe(0);
  });

  test('is counted when the user stays up', () => {
    const { y, z } = samples.find((sample) => sample.timeMs === GO_MS);
    const standing = rotateAboutX({ x: 0, y, z }, -riseFraction * THIGH_ROTATION_RAD);
    const held = samples.map(({ timeMs }) => ({ ...standing, timeMs }));
    expect(runTest(spliceSamples(samples, held, topMs)).cueTimesMs).toHaveLength(1);
  });

  test('is counted when the deadline falls at its top', () => {
    expect(runTest(samples, topMs + 60).count).toBe(1);
  });
});

test('reports nothing at a deadline that no sample preceded', () => {
  expect(countWithoutLeadIn([])).toBe(0);
});

test('reports nothing after the deadline', () => {
  const detector = createStandDetector();
  detector.startCounting();
  detector.finishCounting();
  const samples = generateSamples({ placement: 'pocket' });
  expect(samples.filter((sample) => detector.addSample(sample))).toEqual([]);
});
