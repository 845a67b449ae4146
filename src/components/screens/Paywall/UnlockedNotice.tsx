import { useEffect, type ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { outcomeDismissed, selectStoreOutcome } from '../../../redux/paywall/paywallSlice';
import { Notice } from '../../ui/Notice';

/** Confirms a purchase or a restore once, on the screen that replaces the Paywall. */
export function UnlockedNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const outcome = useAppSelector(selectStoreOutcome);

  useEffect(() => () => void dispatch(outcomeDismissed()), [dispatch]);

  if (outcome === 'purchased')
    return <Notice tone="success" title="Thank you. Your subscription is active." />;
  if (outcome === 'restored')
    return <Notice tone="success" title="Your subscription is restored." />;
  return null;
}
