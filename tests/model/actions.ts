// Each action applies one event to both the app and the model.

import { PRODUCT_IDS } from '../../src/constants/products';
import { purchaseProduct, restorePurchase } from '../../src/redux/paywall/paywallThunks';
import { deleteAllData, replaceUserData } from '../../src/redux/persistence/persistenceThunks';
import * as planThunks from '../../src/redux/plan/planThunks';
import { pickBackup, shareBackup } from '../../src/redux/sharing/sharingThunks';
import { countTap, startTest, stopTest } from '../../src/redux/testRun/testRunThunks';
import * as userData from '../../src/redux/userData/userDataSlice';
import { flushPromises } from './launchStore';
import * as model from './model';

const MINUTE_MS = 60_000;
const COUNTDOWN_MS = 3000;
const FULL_RUN_MS = 30_000;
const SHORTENED_RUN_MS = 18_000;
/** Longer than the stop screen is shown. */
const STOP_WAIT_MS = 2000;

/** `index` counts from the newest entry and wraps, so any value selects one if any exists. */
function selectFromEnd(entries, index) {
  return entries.at(-1 - (index % entries.length));
}

function recordDayAccess(simulation) {
  const plan = model.getActivePlan(simulation.modelData);
  if (plan && model.isDayUnlocked(plan.days.length + 1, simulation.now)) {
    simulation.unlockedDayKeys.add(`${plan.id}/${plan.days.length + 1}`);
  }
}

/** Fires the run's timer once for all of `durationMs`, which is faster than a tick per second. */
async function advanceRun(simulation, durationMs) {
  simulation.device.clock.monotonicTimeMs += durationMs;
  jest.advanceTimersByTime(1000);
  await flushPromises();
}

export async function takeTest(simulation, { count, ending, isRetest }) {
  if (isRetest) recordDayAccess(simulation);
  if (simulation.dispatch(startTest({ isRetest, usesSensor: false })) === 'started') {
    await advanceRun(simulation, COUNTDOWN_MS);
    for (let tapIndex = 0; tapIndex < count; tapIndex += 1) simulation.dispatch(countTap());
    await advanceRun(simulation, ending === 'deadline' ? FULL_RUN_MS : SHORTENED_RUN_MS);
    if (ending === 'stopEarly') simulation.dispatch(stopTest());
    if (ending === 'background') simulation.device.lifecycle.emit('background');
    await advanceRun(simulation, STOP_WAIT_MS);
  }
  const test = { id: simulation.lastUuid, count, isFullLength: ending === 'deadline', isRetest };
  model.takeTest(simulation.modelData, simulation.now, test);
}

export function editResult(simulation, edit) {
  simulation.dispatch(userData.resultDraftEdited(edit));
  if (simulation.modelData.resultDraft) Object.assign(simulation.modelData.resultDraft.test, edit);
}

/** Presses Save twice; the second press must change nothing. */
export function saveResult(simulation) {
  simulation.dispatch(userData.resultDraftSaved());
  simulation.dispatch(userData.resultDraftSaved());
  model.saveResult(simulation.modelData);
}

export function discardResult(simulation) {
  simulation.dispatch(userData.resultDraftDiscarded());
  simulation.modelData.resultDraft = null;
}

export function editTest(simulation, { index, count, usedHands }) {
  const test = selectFromEnd(simulation.modelData.tests, index);
  if (!test) return;
  simulation.dispatch(userData.testEdited({ testId: test.id, count, usedHands }));
  model.editTest(simulation.modelData, test.id, { count, usedHands });
}

export function deleteTest(simulation, { index }) {
  const test = selectFromEnd(simulation.modelData.tests, index);
  if (!test) return;
  simulation.dispatch(userData.testDeleted({ testId: test.id }));
  model.deleteTest(simulation.modelData, test.id);
}

export function changeProfile(simulation, { birthYear, sex }) {
  simulation.dispatch(userData.profileChanged({ birthYear, sex }));
  simulation.modelData.profile = { birthYear, sex };
}

export function changeSettings(simulation, settings) {
  simulation.dispatch(userData.settingsChanged(settings));
  simulation.modelData.textScale = settings.textScale;
}

export function startPlan(simulation, { index }) {
  const test = selectFromEnd(simulation.modelData.tests, index);
  if (!test) return;
  simulation.dispatch(planThunks.startPlan(test.id));
  model.startPlan(simulation.modelData, { id: simulation.lastUuid, baselineId: test.id });
}

export function startSession(simulation) {
  recordDayAccess(simulation);
  simulation.dispatch(planThunks.startSession());
  model.startSession(simulation.modelData, simulation.now);
}

/** Confirms the app's current set, twice, with `shortfall` stands fewer than its target. */
export function confirmSet(simulation, { shortfall }) {
  const session = simulation.state.userData.sessionDraft;
  if (!session) return;
  const standCount = Math.max(0, session.repsPerSet - shortfall);
  if (session.restEndsAt) simulation.dispatch(planThunks.startNextSet());
  simulation.dispatch(planThunks.confirmSet(session.repsDone.length, standCount));
  simulation.dispatch(planThunks.confirmSet(session.repsDone.length, standCount));
  model.confirmSet(simulation.modelData, simulation.now, standCount);
}

export function finishSession(simulation) {
  simulation.dispatch(userData.sessionFinished());
  model.finishSession(simulation.modelData);
}

/** The app learns of the change when it returns to the foreground, or from its minute timer. */
export function changeClock(simulation, { minutes = 0, utcOffsetHours, isAppOpen }) {
  const { clock, lifecycle } = simulation.device;
  if (!isAppOpen) lifecycle.emit('background');
  clock.wallTimeMs += minutes * MINUTE_MS;
  clock.utcOffsetHours = utcOffsetHours ?? clock.utcOffsetHours;
  model.expireSession(simulation.modelData, simulation.now);
  if (isAppOpen) {
    jest.advanceTimersByTime(MINUTE_MS);
  } else {
    lifecycle.emit('active');
    simulation.refreshModelEntitlement();
  }
}

export async function purchaseSubscription(simulation, { outcome }) {
  const { account, device } = simulation;
  device.billing.setNextPurchaseOutcome(outcome === 'approvedLater' ? 'pending' : outcome);
  await simulation.dispatch(purchaseProduct(PRODUCT_IDS.month));
  if (!account.isOnline || outcome === 'cancelled') return;
  if (outcome === 'approvedLater') device.billing.approvePendingPurchase();
  if (outcome !== 'refused') account.isSubscribed = true;
  simulation.refreshModelEntitlement();
}

export async function restoreSubscription(simulation) {
  await simulation.dispatch(restorePurchase());
  if (simulation.account.isSubscribed) simulation.refreshModelEntitlement();
}

export function expireSubscription(simulation) {
  simulation.device.billing.expireSubscription();
  simulation.account.isSubscribed = false;
  simulation.refreshModelEntitlement();
}

export function changeConnection(simulation, { connection }) {
  simulation.device.billing.setConnection(connection);
  simulation.account.isOnline = connection === 'online';
}

export async function saveBackup(simulation) {
  await simulation.dispatch(shareBackup());
  const [, json] = simulation.device.files.shareJson.mock.lastCall;
  simulation.backups.push({ json, modelData: model.cloneData(simulation.modelData) });
}

/** Does not wait for the write, so later actions can overlap a slow one. */
export async function restoreBackup(simulation, { index }) {
  const backup = selectFromEnd(simulation.backups, index);
  if (!backup) return;
  simulation.device.files.pickTextFile.mockResolvedValue({ status: 'picked', text: backup.json });
  const { status, problem, document } = await simulation.dispatch(pickBackup());
  if (status !== 'valid') throw new Error(`The app refused its own backup as "${problem}"`);
  const writeResult = simulation.dispatch(replaceUserData(document.data));
  const isReplacedPromise = writeResult.then((result) => result === 'saved');
  void simulation.trackReplacement(backup.modelData, isReplacedPromise);
}

export function deleteData(simulation) {
  const isReplacedPromise = simulation.dispatch(deleteAllData()).then(
    () => true,
    () => false,
  );
  void simulation.trackReplacement(model.createEmptyData(), isReplacedPromise);
}

export function changeStorage(simulation, { writeOutcome, isSlow }) {
  const { storage } = simulation.device;
  Object.assign(storage, { writeOutcome, isSlow });
  if (!isSlow) storage.finishQueuedWrites();
}

export function finishNextWrite(simulation) {
  simulation.device.storage.finishNextWrite();
}

export function killProcess(simulation, { appliesFirstWrite }) {
  return simulation.restart({ appliesFirstWrite });
}
