import { useEffect, useState } from 'react';

import { useServices } from './useServices';

export type SensorAvailability = 'checking' | 'available' | 'unavailable';

export function useSensorAvailability(): SensorAvailability {
  const { motion } = useServices();
  const [availability, setAvailability] = useState<SensorAvailability>('checking');
  useEffect(() => {
    void motion
      .checkAvailability()
      .then((isAvailable) => setAvailability(isAvailable ? 'available' : 'unavailable'));
  }, [motion]);
  return availability;
}
