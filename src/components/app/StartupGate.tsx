import { useEffect, type ReactElement } from 'react';

import { useAppFonts } from '../../hooks/useAppFonts';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectLoadStatus } from '../../redux/persistence/persistenceSlice';
import { RootNavigator } from '../navigation/RootNavigator';
import { LoadFailureScreen } from '../screens/Problem/LoadFailureScreen';
import { ErrorBoundary } from './ErrorBoundary';

/** Keeps the splash screen up until the fonts and the stored data have loaded. */
export function StartupGate(): ReactElement | null {
  const { application } = useServices();
  const areFontsReady = useAppFonts();
  const loadStatus = useAppSelector(selectLoadStatus);
  const isLoading = !areFontsReady || loadStatus === 'loading';

  useEffect(() => {
    if (!isLoading) application.hideSplashScreen();
  }, [application, isLoading]);

  if (isLoading) return null;
  // Inside this component, so that the splash screen also hides after a render error.
  return (
    <ErrorBoundary>
      {loadStatus === 'ready' ? <RootNavigator /> : <LoadFailureScreen failure={loadStatus} />}
    </ErrorBoundary>
  );
}
