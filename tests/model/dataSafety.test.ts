import * as fc from 'fast-check';

import { selectWriteFailure } from '../../src/redux/persistence/persistenceSlice';
import { selectPlanStep } from '../../src/redux/plan/planSelectors';
import { commandSequence, runCommands } from './commands';
import { checkInvariants } from './invariants';
import { installFakeTimers } from './launchStore';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 200);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = Math.max(120_000, SEQUENCE_COUNT * 2000);

/** The share of sequences that must reach each milestone, so that the test keeps its coverage. */
const MIN_MILESTONE_SHARE = 0.05;

const MILESTONES = {
  paywall: ({ state }) => selectPlanStep(state)?.kind === 'locked',
  day30: ({ state }) => selectPlanStep(state)?.kind === 'retest',
  finishedPlan: ({ state }) => state.userData.plans.some(({ status }) => status === 'finished'),
  abandonedPlan: ({ state }) => state.userData.plans.some(({ status }) => status === 'abandoned'),
  failedWrite: ({ state }) => selectWriteFailure(state) !== null,
  slowReplacement: ({ pendingReplacements }) => pendingReplacements.size > 0,
};

beforeEach(() => installFakeTimers());

test(
  'every invariant holds after every step of a random sequence',
  async () => {
    const sequenceCounts = Object.fromEntries(Object.keys(MILESTONES).map((name) => [name, 0]));
    let stepCount = 0;

    await fc.assert(
      fc.asyncProperty(commandSequence, async (commands) => {
        const reachedNames = new Set();
        await runCommands(commands, (simulation) => {
          stepCount += 1;
          for (const [name, isReached] of Object.entries(MILESTONES)) {
            if (isReached(simulation)) reachedNames.add(name);
          }
          return checkInvariants(simulation);
        });
        reachedNames.forEach((name) => (sequenceCounts[name] += 1));
      }),
      { seed: SEED, numRuns: SEQUENCE_COUNT, includeErrorInReport: true },
    );

    if (process.env.MODEL_SEQUENCE_COUNT) console.info({ stepCount, sequenceCounts });
    const rareMilestones = Object.entries(sequenceCounts).filter(
      ([, sequenceCount]) => sequenceCount < MIN_MILESTONE_SHARE * SEQUENCE_COUNT,
    );
    expect(rareMilestones).toEqual([]);
  },
  TIMEOUT_MS,
);
