import { useCallback, useEffect, useState } from 'react';

import { createServices, startServices, type Services } from '@/services/createServices';
import type { Adapters } from '@/types/adapters';

interface ServicesStartup {
  /** Null until stored state is loaded. */
  services: Services | null;
  hasFailed: boolean;
  retry(): void;
}

/** Creates the services and keeps their background work running while the component is mounted. */
export function useServicesStartup(adapters: Adapters): ServicesStartup {
  const [services, setServices] = useState<Services | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const loadServices = useCallback(() => {
    createServices(adapters).then(setServices, (error: unknown) => {
      adapters.logError('Stored state could not be loaded.', error);
      setHasFailed(true);
    });
  }, [adapters]);

  useEffect(loadServices, [loadServices]);
  useEffect(() => (services ? startServices(services) : undefined), [services]);

  return { services, hasFailed, retry: loadServices };
}
