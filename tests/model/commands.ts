import * as fc from 'fast-check';

import * as actions from './actions';
import * as model from './model';
import { Simulation } from './Simulation';

const MINUTES_PER_DAY = 24 * 60;

async function takeAndSaveTest(simulation, options) {
  await actions.takeTest(simulation, options);
  await simulation.finishStep();
  actions.saveResult(simulation);
}

async function startPlanFromNewTest(simulation, { count }) {
  await takeAndSaveTest(simulation, { count, ending: 'deadline', isRetest: false });
  await simulation.finishStep();
  actions.startPlan(simulation, { index: 0 });
}

async function tryRetest(simulation, { variation, count }) {
  if (variation === 'postponed') return;
  if (variation === 'afterExpiry') {
    actions.expireSubscription(simulation);
    await simulation.finishStep();
  }
  const ending = variation === 'stoppedEarly' ? 'stopEarly' : 'deadline';
  await takeAndSaveTest(simulation, { count, ending, isRetest: true });
}

/** Opens the app on up to `dayCount` consecutive dates from today, and tries to do each day. */
async function followPlan(simulation, { dayCount, shortfall, retest }) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const minutes = dayIndex === 0 ? 0 : MINUTES_PER_DAY;
    actions.changeClock(simulation, { minutes, isAppOpen: false });
    await simulation.finishStep();
    const isRetestNext = model.getActivePlan(simulation.modelData)?.days.length === 29;
    if (isRetestNext) return tryRetest(simulation, retest);
    const stepKind = model.getStepKind(simulation.modelData, simulation.now);
    actions.startSession(simulation);
    while (simulation.state.userData.sessionDraft) actions.confirmSet(simulation, { shortfall });
    if (stepKind === null || stepKind === 'locked') return;
    await simulation.finishStep();
  }
}

/** Writes fail during one action. They then work again, and the app returns to the foreground. */
async function actDuringWriteFailure(simulation, { actionName, writeOutcome, index }) {
  actions.changeStorage(simulation, { writeOutcome, isSlow: false });
  await COMMANDS[actionName](simulation, { index });
  await simulation.finishStep();
  actions.changeStorage(simulation, { writeOutcome: 'succeeds', isSlow: false });
  actions.changeClock(simulation, { isAppOpen: false });
}

const COMMANDS = {
  ...actions,
  takeAndSaveTest,
  startPlanFromNewTest,
  followPlan,
  actDuringWriteFailure,
};

const createCommand = (name, parameters = {}) =>
  fc.record({ name: fc.constant(name), parameters: fc.record(parameters) });

const count = fc.nat(35);
const index = fc.nat(5);
const usedHands = fc.constantFrom(false, false, true);
const shortfall = fc.constantFrom(0, 0, 0, -2, 1, 99);
const isAppOpen = fc.boolean();
const testParameters = {
  count,
  ending: fc.constantFrom('deadline', 'deadline', 'stopEarly', 'background'),
  isRetest: fc.boolean(),
};
const retest = fc.record({
  variation: fc.constantFrom(
    'normal',
    'normal',
    'normal',
    'postponed',
    'afterExpiry',
    'stoppedEarly',
  ),
  count,
});
const minutes = fc.oneof(
  fc.constantFrom(10, 29, 30, -10, 7 * MINUTES_PER_DAY, 7 * MINUTES_PER_DAY + 1),
  fc.integer({ min: -3 * MINUTES_PER_DAY, max: 10 * MINUTES_PER_DAY }),
  fc.constantFrom(MINUTES_PER_DAY, -MINUTES_PER_DAY, 400 * MINUTES_PER_DAY),
);

const WEIGHTED_COMMANDS = [
  [4, createCommand('takeTest', testParameters)],
  [4, createCommand('takeAndSaveTest', testParameters)],
  [2, createCommand('editResult', { count: fc.nat(99), usedHands })],
  [3, createCommand('saveResult')],
  [1, createCommand('discardResult')],
  [3, createCommand('editTest', { index, count, usedHands })],
  [2, createCommand('deleteTest', { index })],
  [
    3,
    createCommand('changeProfile', {
      birthYear: fc.constantFrom(null, 1931, 1932, 1933, 1950, 1966, 1967, 1968),
      sex: fc.constantFrom('female', 'male', 'unspecified', null),
    }),
  ],
  [
    1,
    createCommand('changeSettings', {
      textScale: fc.constantFrom('L', 'XL'),
      voiceOn: fc.boolean(),
      hapticsOn: fc.boolean(),
      sensorAssistDefault: fc.boolean(),
      reminderOn: fc.boolean(),
      reminderHour: fc.nat(23),
      reminderMinute: fc.nat(59),
    }),
  ],
  [1, createCommand('startPlan', { index })],
  [1, createCommand('startPlanFromNewTest', { count })],
  [6, createCommand('startSession')],
  [6, createCommand('confirmSet', { shortfall })],
  [2, createCommand('finishSession')],
  [10, createCommand('followPlan', { dayCount: fc.constantFrom(1, 4, 31, 31), shortfall, retest })],
  [7, createCommand('changeClock', { minutes, isAppOpen })],
  [
    3,
    createCommand('changeClock', {
      utcOffsetHours: fc.constantFrom(-11, -8, 0, 5.5, 14),
      isAppOpen,
    }),
  ],
  [
    6,
    createCommand('purchaseSubscription', {
      outcome: fc.constantFrom('purchased', 'purchased', 'approvedLater', 'cancelled', 'refused'),
    }),
  ],
  [1, createCommand('restoreSubscription')],
  [2, createCommand('expireSubscription')],
  [
    3,
    createCommand('changeConnection', {
      connection: fc.constantFrom('online', 'online', 'unreachable', 'offlineCache'),
    }),
  ],
  [3, createCommand('saveBackup')],
  [3, createCommand('restoreBackup', { index })],
  [1, createCommand('deleteData')],
  [
    7,
    createCommand('changeStorage', {
      writeOutcome: fc.constantFrom('succeeds', 'succeeds', 'fails', 'failsInMemory'),
      isSlow: fc.boolean(),
    }),
  ],
  [
    2,
    createCommand('actDuringWriteFailure', {
      actionName: fc.constantFrom('restoreBackup', 'deleteData', 'saveResult', 'finishSession'),
      writeOutcome: fc.constantFrom('fails', 'failsInMemory'),
      index,
    }),
  ],
  [4, createCommand('finishNextWrite')],
  [4, createCommand('killProcess', { appliesFirstWrite: fc.boolean() })],
];

const command = fc.oneof(
  ...WEIGHTED_COMMANDS.map(([weight, arbitrary]) => ({ weight, arbitrary })),
);

/** Most sequences open with a plan and many with a purchase, so that they get past day 3. */
export const commandSequence = fc.noBias(
  fc
    .tuple(
      fc.option(createCommand('startPlanFromNewTest', { count })),
      fc.option(createCommand('purchaseSubscription', { outcome: fc.constant('purchased') }), {
        freq: 2,
      }),
      fc.array(command, { maxLength: 80, size: 'max' }),
    )
    .map((parts) => parts.flat().filter(Boolean)),
);

/** Runs `commands` on a fresh install, and calls `onStep` with the simulation after every step. */
export async function runCommands(commands, onStep) {
  jest.clearAllTimers();
  // Jest otherwise keeps the recorded calls of every earlier sequence in memory.
  jest.clearAllMocks();
  const simulation = new Simulation(onStep);
  await simulation.launch();
  for (const { name, parameters } of commands) {
    await COMMANDS[name](simulation, parameters);
    await simulation.finishStep();
  }
  return simulation;
}
