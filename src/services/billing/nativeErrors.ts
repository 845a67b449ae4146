import { PLAY_ERROR_CODES, STOREKIT_ERROR_CODES } from '../../../modules/store-billing/errorCodes';
import { BillingError, type BillingErrorCode } from './BillingError';

type ErrorCodeMap = ReadonlyMap<string, BillingErrorCode>;

const QUERY_ERROR_CODES: ErrorCodeMap = new Map([
  [STOREKIT_ERROR_CODES.notAvailableInStorefront, 'unavailable'],
  [STOREKIT_ERROR_CODES.notEntitled, 'unavailable'],
  [PLAY_ERROR_CODES.setupBillingUnavailable, 'unavailable'],
  [PLAY_ERROR_CODES.setupFeatureNotSupported, 'unavailable'],
]);

const ERROR_CODES_BY_OPERATION = {
  query: QUERY_ERROR_CODES,
  sync: new Map([...QUERY_ERROR_CODES, [STOREKIT_ERROR_CODES.userCancelled, 'cancelled']]),
  purchase: new Map([
    ...QUERY_ERROR_CODES,
    [STOREKIT_ERROR_CODES.purchaseError, 'refused'],
    [PLAY_ERROR_CODES.purchaseBillingUnavailable, 'refused'],
    [PLAY_ERROR_CODES.purchaseItemUnavailable, 'refused'],
    [PLAY_ERROR_CODES.purchaseFeatureNotSupported, 'unavailable'],
  ]),
} satisfies Record<string, ErrorCodeMap>;

/** Converts a rejection of the native module. A code that is not listed is `unreachable`. */
export function toBillingError(
  error: unknown,
  operation: keyof typeof ERROR_CODES_BY_OPERATION,
): BillingError {
  const nativeCode = getNativeErrorCode(error);
  const code = ERROR_CODES_BY_OPERATION[operation].get(nativeCode) ?? 'unreachable';
  return new BillingError(code, `Store ${operation} failed (${nativeCode}): ${String(error)}`);
}

export function isPurchaseCancelledError(error: unknown): boolean {
  const nativeCode = getNativeErrorCode(error);
  return (
    nativeCode === STOREKIT_ERROR_CODES.userCancelled ||
    nativeCode === PLAY_ERROR_CODES.purchaseUserCanceled
  );
}

export function isAlreadyOwnedError(error: unknown): boolean {
  return getNativeErrorCode(error) === PLAY_ERROR_CODES.purchaseItemAlreadyOwned;
}

function getNativeErrorCode(error: unknown): string {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code) : 'no code';
}
