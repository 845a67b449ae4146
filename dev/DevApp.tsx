import { useEffect, useState, type ReactElement } from 'react';

import { App } from '../src/App';
import type { Services } from '../src/services/types';
import { createDevServices } from './devServices';

// Module scope, so that Fast Refresh does not apply the scenario again.
const servicesPromise = createDevServices();

export function DevApp(): ReactElement | null {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => void servicesPromise.then(setServices), []);
  return services && <App services={services} />;
}
