import { createFakeBilling } from '../../dev/fakeBilling';
import { PRODUCT_IDS } from '../../src/constants/products';
import { createTestDevice } from './testDevice';
import { TODAY, toWallTimeMs } from './time';

export function createSubscribedDevice() {
  return createTestDevice({ billing: createFakeBilling({ ownedProductId: PRODUCT_IDS.month }) });
}

/** `ageMs` counts back from the default launch time of `renderApp`. */
export function createActiveCache(ageMs) {
  const checkedAt = new Date(toWallTimeMs(TODAY, '09:00') - ageMs).toISOString();
  return { active: true, productId: PRODUCT_IDS.month, checkedAt };
}
