import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ServicesContext } from '@/hooks/useServices';
import { SnackbarContext } from '@/hooks/useSnackbar';
import { selectUiLanguage } from '@/i18n';
import type { Services } from '@/services/createServices';
import { createSnackbarStore } from '@/stores/snackbarStore';

/** Services report `offline` themselves, and a retry is the user's decision, so react-query neither pauses nor retries. */
function createQueryClient(): QueryClient {
  const defaults = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...defaults, refetchOnWindowFocus: false }, mutations: defaults },
  });
}

export function AppProviders({ services, children }: { services: Services; children: ReactNode }): ReactElement {
  const { i18n } = useTranslation();
  const [queryClient] = useState(createQueryClient);
  const [snackbarStore] = useState(createSnackbarStore);
  const chosenLang = useStore(services.settings.store, (settings) => settings.uiLang);

  useEffect(() => {
    void i18n.changeLanguage(selectUiLanguage(chosenLang, services.adapters.getPreferredLanguages()));
  }, [i18n, chosenLang, services]);

  useEffect(
    () =>
      services.session.store.subscribe(({ user }) => {
        if (user === null) queryClient.clear();
      }),
    [queryClient, services],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <SnackbarContext value={snackbarStore}>{children}</SnackbarContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
