import { getBillingErrorCode } from '../../services/billing/BillingError';
import { recordEntitlement, refreshEntitlement } from '../subscription/subscriptionThunks';
import type { AppThunk } from '../types';
import {
  operationStarted,
  productsFailed,
  productsLoaded,
  purchaseSettled,
  restoreSettled,
  selectPaywall,
} from './paywallSlice';

/** Prices appear only after the entitlement check, so that a subscriber is never offered Buy. */
export function loadPaywall(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    dispatch(operationStarted('loading'));
    const { loadRequestId } = selectPaywall(getState());
    try {
      const [products] = await Promise.all([billing.getProducts(), dispatch(refreshEntitlement())]);
      dispatch(productsLoaded(products));
    } catch (error) {
      // The failure of a superseded request must not end the wait for the current one.
      if (selectPaywall(getState()).loadRequestId !== loadRequestId) return;
      dispatch(
        productsFailed({ isStoreUnavailable: getBillingErrorCode(error) === 'unavailable' }),
      );
    }
  };
}

export function purchaseProduct(productId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    if (selectPaywall(getState()).isPurchaseInFlight) return;
    dispatch(operationStarted('buying'));
    try {
      const result = await billing.purchase(productId);
      if (result.status === 'purchased') {
        dispatch(recordEntitlement({ active: true, productId: result.productId }));
      }
      dispatch(purchaseSettled(result.status));
    } catch (error) {
      dispatch(purchaseSettled(getBillingErrorCode(error)));
      // The store may have completed the purchase before the error.
      await dispatch(refreshEntitlement());
    }
  };
}

export function restorePurchase(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { billing }) => {
    dispatch(operationStarted('restoring'));
    try {
      const productId = await billing.restore();
      if (productId) dispatch(recordEntitlement({ active: true, productId }));
      dispatch(restoreSettled(productId ? 'restored' : 'nothingToRestore'));
    } catch (error) {
      const code = getBillingErrorCode(error);
      if (code === 'cancelled') dispatch(restoreSettled('restoreCancelled'));
      else dispatch(restoreSettled(code === 'unavailable' ? code : 'unreachable'));
    }
  };
}
