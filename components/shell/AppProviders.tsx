import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/types';
import { createAppStore } from '@/store/createAppStore';
import type { AppStore } from '@/store/types';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Provides the services and the store; renders nothing until the stored data is loaded. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement | null {
  const [store, setStore] = useState<AppStore | null>(null);
  useEffect(() => {
    void createAppStore(services).then(setStore);
  }, [services]);

  if (store === null) return null;
  return (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
}
