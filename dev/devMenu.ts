import { DevSettings } from 'react-native';

import type { Services } from '../src/services/types';
import { ADVANCE_ONE_DAY, applyScenario } from './devState';
import { SCENARIOS } from './scenarios';

export function registerDevMenu(deviceServices: Services): void {
  function addScenarioItem(title: string, name: string): void {
    DevSettings.addMenuItem(title, async () => {
      await applyScenario(name, deviceServices);
      DevSettings.reload();
    });
  }

  addScenarioItem('Advance one day', ADVANCE_ONE_DAY);
  for (const name of Object.keys(SCENARIOS)) addScenarioItem(`Scenario: ${name}`, name);
}
