import { ok as assert } from 'node:assert';
import { isDeepStrictEqual } from 'node:util';

import { selectIsSaved, selectWriteFailure } from '../../src/redux/persistence/persistenceSlice';
import { selectPlanStep } from '../../src/redux/plan/planSelectors';
import { calculateProgress } from '../../src/services/plan/progress';
import { compareWithReference } from '../../src/services/reference/reference';
import { findInconsistency } from '../../src/services/userData/consistency';
import * as model from './model';
import { toModelData } from './toModelData';

async function checkSavedDataIsOnDisk(simulation) {
  const diskData = await simulation.loadDiskData();
  assert(simulation.isRecoverable(diskData), 'The disk lacks a change that was reported saved');
}

function checkFailedWriteIsShown({ state, device }) {
  assert(
    selectIsSaved(state) || device.storage.hasQueuedWrites() || selectWriteFailure(state) !== null,
    'A change is unsaved, with no write in flight and no failure shown',
  );
}

function checkOneActivePlan({ state }) {
  const activePlanCount = state.userData.plans.filter(({ status }) => status === 'active').length;
  assert(activePlanCount <= 1, `${activePlanCount} plans are active`);
}

function checkOneDayPerDate({ state }) {
  const dates = state.userData.plans.flatMap(({ days }) => days.map((day) => day.completedOn));
  assert(new Set(dates).size === dates.length, 'Two plan days have the same completedOn');
}

function checkProgressNeverFalls({ state, previousPercents }) {
  for (const { id, days } of state.userData.plans) {
    const { percent } = calculateProgress(days);
    const previousPercent = previousPercents.get(id) ?? 0;
    assert(percent >= previousPercent, `Progress fell from ${previousPercent}% to ${percent}%`);
    previousPercents.set(id, percent);
  }
}

function checkNoLockedDayIsRecorded({ state, unlockedDayKeys }) {
  for (const { id, days } of state.userData.plans) {
    const lockedDay = days.find(({ dayNumber }) => !unlockedDayKeys.has(`${id}/${dayNumber}`));
    assert(!lockedDay, `Day ${lockedDay?.dayNumber} was recorded while it was locked`);
  }
}

function checkOnlyEligibleTestsAreCompared({ state, modelData }) {
  state.userData.tests.forEach((test, index) => {
    const isCompared = compareWithReference(test) !== null;
    const isEligible = model.isEligibleForReference(modelData.tests[index], modelData.profile);
    assert(
      isCompared === isEligible,
      `Test ${index}: compared ${isCompared}, eligible ${isEligible}`,
    );
  });
}

function checkRecordsAreConsistent({ state }) {
  const inconsistency = findInconsistency(state.userData);
  assert(inconsistency === null, `The records are inconsistent: ${inconsistency}`);
}

function checkDataMatchesModel({ state, modelData }) {
  const appData = toModelData(state.userData);
  // `toStrictEqual` is much slower, so it runs only to print the difference.
  if (!isDeepStrictEqual(appData, modelData)) expect(appData).toStrictEqual(modelData);
}

function checkPlanStepMatchesModel({ state, modelData, now }) {
  const kind = selectPlanStep(state)?.kind ?? null;
  const expectedKind = model.getStepKind(modelData, now);
  assert(kind === expectedKind, `The plan step is "${kind}", expected "${expectedKind}"`);
}

const INVARIANTS = [
  checkOneActivePlan,
  checkOneDayPerDate,
  checkProgressNeverFalls,
  checkNoLockedDayIsRecorded,
  checkRecordsAreConsistent,
  checkDataMatchesModel,
  checkPlanStepMatchesModel,
  checkOnlyEligibleTestsAreCompared,
  checkSavedDataIsOnDisk,
  checkFailedWriteIsShown,
];

export async function checkInvariants(simulation) {
  for (const checkInvariant of INVARIANTS) await checkInvariant(simulation);
}
