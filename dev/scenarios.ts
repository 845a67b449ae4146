import { USER_DATA_KEY } from '../src/constants/storageKeys';
import type { Services } from '../src/services/types';
import type { UserData } from '../src/services/userData/schema';
import type { FakeBilling } from './fakeBilling';
import { createFakeMotion } from './fakeMotion';
import { createFakeNotifications } from './fakeNotifications';
import { createSampleData, createSampleTest, createTenYearsData } from './sampleData';
import { createMidPlanData, createPlanData, createProfile, createVariedData } from './scenarioData';

interface Scenario {
  createData?(today: string): UserData;
  corruptJson?(json: string): string;
  /** Set when the user has a subscription: the age of the cached store answer. */
  entitlementAgeDays?: number;
  configureBilling?(billing: FakeBilling): void;
  overrideServices?(services: Services): Partial<Services>;
}

const PENDING_APPROVAL_MS = 15_000;

function rejectOperation(): Promise<never> {
  return Promise.reject(new Error('Failure simulated by the scenario'));
}

function createSubscriberScenario(createData: Scenario['createData']): Scenario {
  return { createData, entitlementAgeDays: 0 };
}

function createPaywallScenario(configureBilling?: Scenario['configureBilling']): Scenario {
  return { createData: (today) => createPlanData(today, 3), configureBilling };
}

function createSensorScenario(options?: Parameters<typeof createFakeMotion>[0]): Scenario {
  return {
    createData: () => createSampleData({}, { sensorAssistDefault: true }),
    overrideServices: () => ({ motion: createFakeMotion(options) }),
  };
}

function approvePurchasesLater(billing: FakeBilling): void {
  const { purchase } = billing;
  billing.purchase = (productId) => {
    billing.setNextPurchaseOutcome('pending');
    setTimeout(billing.approvePendingPurchase, PENDING_APPROVAL_MS);
    billing.purchase = purchase;
    return purchase(productId);
  };
}

const midPlan = createSubscriberScenario(createMidPlanData);

export const SCENARIOS: Record<string, Scenario> = {
  fresh: {},
  empty: { createData: () => createSampleData() },
  profile: { createData: (today) => createSampleData({}, createProfile(today)) },
  'test-only': { createData: (today) => createSampleData({ tests: [createSampleTest(today)] }) },
  'day-1': { createData: (today) => createPlanData(today, 0, { baseline: { count: 5 } }) },
  'mid-plan': midPlan,
  varied: createSubscriberScenario(createVariedData),
  'done-today': createSubscriberScenario((today) =>
    createPlanData(today, 13, { lastDayOn: today }),
  ),
  'day-30': createSubscriberScenario((today) => createPlanData(today, 29)),
  finished: createSubscriberScenario((today) => createPlanData(today, 30)),
  'finished-similar': createSubscriberScenario((today) =>
    createPlanData(today, 30, { retest: { count: 11 } }),
  ),
  'finished-lower': createSubscriberScenario((today) =>
    createPlanData(today, 30, { retest: { count: 3 } }),
  ),
  'finished-hands': createSubscriberScenario((today) =>
    createPlanData(today, 30, { baseline: { usedHands: true } }),
  ),
  'ten-years': createSubscriberScenario(createTenYearsData),

  paywall: createPaywallScenario(),
  'store-slow': createPaywallScenario((billing) => billing.setDelay(15_000)),
  'store-unreachable': createPaywallScenario((billing) => billing.setConnection('unreachable')),
  'purchase-cancelled': createPaywallScenario((billing) =>
    billing.setNextPurchaseOutcome('cancelled'),
  ),
  'purchase-refused': createPaywallScenario((billing) => billing.setNextPurchaseOutcome('refused')),
  'purchase-pending': createPaywallScenario(approvePurchasesLater),
  reinstalled: {
    ...createPaywallScenario((billing) => billing.simulateReinstall()),
    entitlementAgeDays: 0,
  },
  'offline-8-days': {
    ...midPlan,
    entitlementAgeDays: 8,
    configureBilling: (billing) => billing.setConnection('unreachable'),
  },

  sensor: createSensorScenario(),
  'sensor-unavailable': createSensorScenario({ isAvailable: false }),
  'sensor-silent': createSensorScenario({ failsAtMs: 0 }),
  'sensor-lost': createSensorScenario({ failsAtMs: 23_000 }),

  'notifications-denied': {
    ...midPlan,
    overrideServices: () => ({ notifications: createFakeNotifications('denied') }),
  },
  'system-errors': {
    ...midPlan,
    overrideServices: ({ files }) => ({
      files: {
        ...files,
        shareJson: rejectOperation,
        sharePdf: rejectOperation,
        deleteTemporaryFiles: rejectOperation,
      },
      links: {
        openUrl: rejectOperation,
        openSubscriptionSettings: rejectOperation,
        openAppSettings: rejectOperation,
      },
    }),
  },
  'write-failure': {
    ...midPlan,
    overrideServices: ({ storage }) => ({ storage: { ...storage, setItem: rejectOperation } }),
  },
  'unreadable-data': {
    ...midPlan,
    overrideServices: ({ storage }) => ({
      storage: {
        ...storage,
        getItem: (key) => (key === USER_DATA_KEY ? rejectOperation() : storage.getItem(key)),
      },
    }),
  },
  'truncated-data': { ...midPlan, corruptJson: (json) => json.slice(0, json.length / 2) },
  'newer-data': {
    ...midPlan,
    corruptJson: (json) => json.replace(/"formatVersion":\d+/, '"formatVersion":999'),
  },
  'settings-crash': {
    ...midPlan,
    overrideServices: ({ application }) => ({
      application: {
        ...application,
        get version(): string {
          throw new Error('Render error simulated by the scenario');
        },
      },
    }),
  },
};
