import { useEffect } from 'react';

import { useServices } from './useServices';

export function useKeepAwake(isEnabled: boolean): void {
  const { keepAwake } = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    void keepAwake.setEnabled(true);
    return () => void keepAwake.setEnabled(false);
  }, [keepAwake, isEnabled]);
}
