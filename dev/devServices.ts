import { Platform } from 'react-native';

import { DAY_MS } from '../src/constants/durations';
import { createDeviceServices } from '../src/services/device/deviceServices';
import { toLocalDate } from '../src/services/time/localDate';
import type { ClockService, Services } from '../src/services/types';
import { registerDevMenu } from './devMenu';
import { applyScenario, loadDevState, saveDevState } from './devState';
import { createFakeBilling } from './fakeBilling';
import { createPreviewServices } from './preview/previewServices';
import { getTextScaleParameter, takeScenarioParameter } from './preview/queryParameters';
import { SCENARIOS } from './scenarios';

function createOffsetClock(clock: ClockService, offsetMs: number): ClockService {
  const getWallTimeMs = (): number => clock.getWallTimeMs() + offsetMs;
  return { ...clock, getWallTimeMs, getLocalDate: () => toLocalDate(getWallTimeMs()) };
}

/** The device's adapters, with fake billing and stand-ins for what a browser lacks. */
export async function createDevServices(): Promise<Services> {
  const deviceServices = createDeviceServices();
  const { storage, clock } = deviceServices;
  const isPreview = Platform.OS === 'web';

  if (isPreview) {
    const requestedName = takeScenarioParameter();
    if (requestedName) await applyScenario(requestedName, deviceServices, getTextScaleParameter());
  } else {
    registerDevMenu(deviceServices);
  }

  // A scenario's faults last for one launch; its data and the purchase survive a reload.
  const { pendingScenarioName, ...state } = await loadDevState(storage);
  if (pendingScenarioName) await saveDevState(storage, state);

  const billing = createFakeBilling({
    ownedProductId: state.ownedProductId,
    onOwnershipChange: (ownedProductId) => void saveDevState(storage, { ...state, ownedProductId }),
  });
  const services: Services = {
    ...deviceServices,
    ...(isPreview && createPreviewServices()),
    billing,
    clock: createOffsetClock(clock, state.dayOffset * DAY_MS),
  };

  const scenario = pendingScenarioName ? SCENARIOS[pendingScenarioName] : undefined;
  scenario?.configureBilling?.(billing);
  return { ...services, ...scenario?.overrideServices?.(services) };
}
