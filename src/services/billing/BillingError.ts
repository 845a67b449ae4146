/**
 * - `unavailable`: this build or device has no usable store.
 * - `unreachable`: the store gave no answer.
 * - `refused`: the store declined the purchase.
 * - `cancelled`: the user dismissed the sign-in prompt of `restore`.
 */
export type BillingErrorCode = 'unavailable' | 'unreachable' | 'refused' | 'cancelled';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string) {
    super(message);
    this.name = 'BillingError';
    this.code = code;
  }
}

export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'unreachable';
}
