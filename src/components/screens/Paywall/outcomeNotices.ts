import type { StoreOutcome } from '../../../redux/paywall/paywallSlice';
import type { NoticeProps } from '../../ui/Notice';

/** A success has no entry here: the Paywall closes, and `UnlockedNotice` reports it. */
export const OUTCOME_NOTICES: Partial<Record<StoreOutcome, NoticeProps>> = {
  cancelled: { tone: 'info', title: 'Purchase canceled', message: 'You have not been charged.' },
  refused: {
    tone: 'warning',
    title: 'The store declined the purchase',
    message: 'Check the payment method in your Apple or Google account, then try again.',
  },
  pending: {
    tone: 'info',
    title: 'Waiting for approval',
    message:
      'Your plan will open by itself once the payment is approved. You do not need to buy again.',
  },
  nothingToRestore: {
    tone: 'info',
    title: 'No subscription found',
    message: 'If you have paid, check that this phone uses the same Apple or Google account.',
  },
  restoreCancelled: {
    tone: 'info',
    title: 'Restore canceled',
    message: 'The store needs you to sign in before it can look for your purchase.',
  },
  unreachable: {
    tone: 'warning',
    title: 'The store did not answer',
    message: 'Check your internet connection. If you have paid, press Restore purchase.',
  },
  unavailable: {
    tone: 'warning',
    title: 'The store is unavailable',
    message: 'Check that this phone is signed in to the App Store or Google Play.',
  },
};

export const PURCHASE_IN_FLIGHT_NOTICE: NoticeProps = {
  tone: 'info',
  title: 'The store is still working',
  message:
    'You can leave this screen. If your purchase goes through, your plan will open by itself.',
};
