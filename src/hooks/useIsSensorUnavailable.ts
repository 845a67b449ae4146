import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** False while the check runs. A run that starts before it ends detects missing samples itself. */
export function useIsSensorUnavailable(): boolean {
  const { motion } = useServices();
  const [isUnavailable, setIsUnavailable] = useState(false);
  useEffect(() => {
    void motion.checkAvailability().then((isAvailable) => setIsUnavailable(!isAvailable));
  }, [motion]);
  return isUnavailable;
}
