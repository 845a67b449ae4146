import { FAILURE_WALKS } from './walks/failureWalks';
import { HISTORY_WALKS } from './walks/historyWalks';
import { PAYWALL_WALKS } from './walks/paywallWalks';
import { PLAN_WALKS } from './walks/planWalks';
import { SETTINGS_WALKS } from './walks/settingsWalks';
import { TEST_WALKS } from './walks/testWalks';

const ALL_WALKS = [
  ...TEST_WALKS,
  ...PLAN_WALKS,
  ...HISTORY_WALKS,
  ...PAYWALL_WALKS,
  ...SETTINGS_WALKS,
  ...FAILURE_WALKS,
];

/** The walks of the scenarios named on the command line, or all of them. */
export function selectWalks() {
  const scenarioNames = process.argv.slice(2);
  if (scenarioNames.length === 0) return ALL_WALKS;
  return scenarioNames.flatMap((name) => {
    const walks = ALL_WALKS.filter((walk) => walk.scenario === name);
    if (walks.length === 0) throw new Error(`No walk uses the scenario "${name}".`);
    return walks;
  });
}
