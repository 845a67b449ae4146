import { formatShare, formatTable } from './formatTable';
import { isOnThigh, type Recording } from './recordings';
import { findReferenceRises, type ReferenceRise } from './referenceRises';
import { runDetector } from './runDetector';

const TARGET_DELAY_MS = 500;

/** One stand in a recording whose every stand was cued. */
interface TimedStand extends ReferenceRise {
  recording: Recording;
  earlierStandCount: number;
  delayMs: number;
}

const PLACEMENTS: [string, (recording: Recording) => boolean][] = [
  ['Pocket or thigh', isOnThigh],
  ['Chest', ({ placement }) => placement === 'chest'],
  ['Lower back', ({ placement }) => placement === 'lower_back'],
];

function findTimedStands(recording: Recording, recordings: Recording[]): TimedStand[] {
  const rises = findReferenceRises(recording, recordings);
  const { cueTimesMs } = runDetector(recording.samples);
  if (cueTimesMs.length !== rises.length) return [];
  return rises.map((rise, index) => ({
    ...rise,
    recording,
    earlierStandCount: index,
    delayMs: (cueTimesMs[index] ?? NaN) - rise.uprightMs,
  }));
}

function formatDelays(stands: TimedStand[]): string[] {
  const delaysMs = stands.map((stand) => stand.delayMs).sort((first, second) => first - second);
  const percentiles = [0.05, 0.5, 0.95, 1].map((fraction) => {
    const delayMs = delaysMs[Math.round(fraction * (delaysMs.length - 1))];
    return delayMs === undefined ? 'n/a' : `${(delayMs / 1000).toFixed(2)} s`;
  });
  const withinTargetCount = delaysMs.filter((delayMs) => delayMs < TARGET_DELAY_MS).length;
  return [...percentiles, formatShare(withinTargetCount, delaysMs.length)];
}

/** Ends the recording at each stand's `deadline`, where that stand should add `addedCount`. */
function formatDeadlineAccuracy(
  stands: TimedStand[],
  deadline: keyof ReferenceRise,
  addedCount: number,
): string {
  const matches = stands.filter((stand) => {
    const samples = stand.recording.samples.filter(({ timeMs }) => timeMs <= stand[deadline]);
    return runDetector(samples).count === stand.earlierStandCount + addedCount;
  });
  return formatShare(matches.length, stands.length);
}

export function formatTimingReport(recordings: Recording[]): string {
  const groups = PLACEMENTS.map(([label, includes]) => ({
    label,
    stands: recordings
      .filter(includes)
      .flatMap((recording) => findTimedStands(recording, recordings)),
  }));
  return [
    'Delay from upright to cue (negative is early)',
    formatTable(
      [
        'Placement',
        '5th percentile',
        'Median',
        '95th percentile',
        'Maximum',
        `Under ${TARGET_DELAY_MS / 1000} s`,
      ],
      groups.map(({ label, stands }) => [label, ...formatDelays(stands)]),
    ),
    'Correct count when the deadline falls within a rise',
    formatTable(
      ['Placement', '25% up: not counted', '75% up: counted', 'Just upright: counted'],
      groups.map(({ label, stands }) => [
        label,
        formatDeadlineAccuracy(stands, 'quarterMs', 0),
        formatDeadlineAccuracy(stands, 'threeQuartersMs', 1),
        formatDeadlineAccuracy(stands, 'uprightMs', 1),
      ]),
    ),
  ].join('\n\n');
}
