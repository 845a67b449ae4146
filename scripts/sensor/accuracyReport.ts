import { formatShare, formatTable } from './formatTable';
import { isOnThigh, type Recording } from './recordings';

interface Group {
  label: string;
  target: string;
  /** Largest count error that is still a match. Default 0. */
  tolerance?: number;
  includes(recording: Recording): boolean;
}

export interface AccuracyColumn {
  title: string;
  /** Recordings that are absent from the map are excluded from the column. */
  counts: Map<Recording, number>;
}

function isRepeatedOnTrunk(recording: Recording): boolean {
  return recording.kind === 'repeated' && !isOnThigh(recording);
}

const GROUPS: Group[] = [
  {
    label: 'Repeated stands, pocket or thigh',
    target: '97%',
    includes: (recording) => recording.kind === 'repeated' && isOnThigh(recording),
  },
  { label: 'Repeated stands, trunk', target: '90%', includes: isRepeatedOnTrunk },
  { label: 'The same, within one', target: '97%', tolerance: 1, includes: isRepeatedOnTrunk },
  { label: 'One stand', target: '95%', includes: ({ kind }) => kind === 'single' },
  { label: 'No stand', target: '98%', includes: ({ kind }) => kind === 'negative' },
  { label: 'Failed attempt', target: '80%', includes: ({ kind }) => kind === 'failed_attempt' },
  {
    label: 'One stand, then walking',
    target: 'none',
    includes: ({ kind }) => kind === 'single_with_walking',
  },
];

function formatAccuracy(group: Group, { counts }: AccuracyColumn): string {
  const errors = [...counts]
    .filter(([recording]) => group.includes(recording))
    .map(([recording, count]) => Math.abs(count - recording.expectedCount));
  const matchCount = errors.filter((error) => error <= (group.tolerance ?? 0)).length;
  return formatShare(matchCount, errors.length);
}

export function formatAccuracyTable(columns: AccuracyColumn[]): string {
  return formatTable(
    ['Recordings', 'Target', ...columns.map((column) => column.title)],
    GROUPS.map((group) => [
      group.label,
      group.target,
      ...columns.map((column) => formatAccuracy(group, column)),
    ]),
  );
}
