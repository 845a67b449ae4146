import { DAY_MS } from '../src/constants/durations';
import { PRODUCT_IDS } from '../src/constants/products';
import { USER_DATA_KEY } from '../src/constants/storageKeys';
import { saveEntitlementCache } from '../src/services/persistence/entitlementStorage';
import type { Services, StorageService } from '../src/services/types';
import { serializeDocument } from '../src/services/userData/document';
import type { Settings } from '../src/services/userData/schema';
import { SCENARIOS } from './scenarios';

const DEV_STATE_KEY = 'upstanding-dev/state';

export const ADVANCE_ONE_DAY = 'advance-one-day';

interface DevState {
  dayOffset: number;
  ownedProductId: string | null;
  pendingScenarioName?: string;
}

export async function loadDevState(storage: StorageService): Promise<DevState> {
  const json = await storage.getItem(DEV_STATE_KEY);
  return json ? (JSON.parse(json) as DevState) : { dayOffset: 0, ownedProductId: null };
}

export function saveDevState(storage: StorageService, state: DevState): Promise<void> {
  return storage.setItem(DEV_STATE_KEY, JSON.stringify(state));
}

/** Prepares storage for the next launch. Any name but `ADVANCE_ONE_DAY` replaces all data. */
export async function applyScenario(
  name: string,
  { storage, clock }: Services,
  textScale: Settings['textScale'] = 'L',
): Promise<void> {
  if (name === ADVANCE_ONE_DAY) {
    const state = await loadDevState(storage);
    await saveDevState(storage, { ...state, dayOffset: state.dayOffset + 1 });
    return;
  }

  const scenario = SCENARIOS[name];
  if (!scenario) {
    const knownNames = [ADVANCE_ONE_DAY, ...Object.keys(SCENARIOS)].join(', ');
    throw new Error(`Unknown scenario "${name}". Expected one of: ${knownNames}.`);
  }

  for (const key of await storage.getAllKeys()) await storage.removeItem(key);

  const wallTimeMs = clock.getWallTimeMs();
  if (scenario.createData) {
    const data = scenario.createData(clock.getLocalDate());
    const json = serializeDocument(
      { ...data, settings: { ...data.settings, textScale } },
      wallTimeMs,
    );
    await storage.setItem(USER_DATA_KEY, scenario.corruptJson?.(json) ?? json);
  }

  const { entitlementAgeDays } = scenario;
  const ownedProductId = entitlementAgeDays === undefined ? null : PRODUCT_IDS.month;
  if (entitlementAgeDays !== undefined) {
    const checkedAt = new Date(wallTimeMs - entitlementAgeDays * DAY_MS).toISOString();
    await saveEntitlementCache(storage, { active: true, productId: ownedProductId, checkedAt });
  }
  await saveDevState(storage, { dayOffset: 0, ownedProductId, pendingScenarioName: name });
}
