const BUY_MONTHLY = 'Buy for $4.99 a month';

function createPurchaseWalk(scenario, expectedText) {
  return {
    scenario,
    async run({ press, inspectState }) {
      await press('Today’s session');
      await press(BUY_MONTHLY);
      await inspectState(`paywall-${scenario}`, expectedText);
    },
  };
}

export const PAYWALL_WALKS = [
  {
    scenario: 'paywall',
    async run({ press, inspectState }) {
      await inspectState('home-locked', 'Opens with a subscription');
      await press('Today’s session');
      await inspectState('paywall', '$29.99');
      await press('Terms');
      await inspectState('terms', 'What is free');
      await press('Back');
      await press('Privacy');
      await inspectState('privacy', 'We collect nothing');
      await press('Back');
      await press('Restore purchase');
      await inspectState('paywall-nothing-to-restore', 'No subscription found');
      await press(BUY_MONTHLY);
      await inspectState('today-purchased', 'Your subscription is active');
    },
  },
  {
    scenario: 'store-slow',
    async run({ press, inspectState, advanceSeconds }) {
      await press('Today’s session');
      await inspectState('paywall-loading', 'Checking with the store');
      await advanceSeconds(10);
      await inspectState('paywall-slow', 'taking a long time');
      await advanceSeconds(6);
      await press(BUY_MONTHLY);
      await inspectState('paywall-buying', 'Waiting for the store');
      await advanceSeconds(10);
      await press('Cancel');
      await inspectState('paywall-wait-cancelled', 'still working');
    },
  },
  {
    scenario: 'store-unreachable',
    async run({ press, inspectState }) {
      await press('Today’s session');
      await inspectState('paywall-prices-unavailable', 'Prices unavailable, try again');
      await press('Restore purchase');
      await inspectState('paywall-restore-failed', 'The store did not answer');
    },
  },
  createPurchaseWalk('purchase-cancelled', 'Purchase canceled'),
  createPurchaseWalk('purchase-refused', 'declined'),
  createPurchaseWalk('purchase-pending', 'Waiting for approval'),
  {
    scenario: 'reinstalled',
    async run({ press, inspectState }) {
      await press('Settings');
      await press(/^Prices/);
      await inspectState('prices', '$29.99');
      await press('Restore purchase');
      await inspectState('prices-restored', 'Your subscription is restored');
    },
  },
  {
    scenario: 'offline-8-days',
    async run({ press, inspectState }) {
      await press('Today’s session');
      await inspectState('paywall-offline', 'Connect to the internet');
    },
  },
];
