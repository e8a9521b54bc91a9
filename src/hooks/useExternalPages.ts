import { useServices } from './useServices';

interface ExternalPages {
  openLegalPage(page: 'terms' | 'privacy'): void;
  openSubscriptionManagement(): void;
}

export function useExternalPages(): ExternalPages {
  const { adapters } = useServices();
  const logFailure = (error: unknown): void => adapters.logError('An external page was not opened.', error);
  return {
    openLegalPage: (page) => void adapters.openUrl(`${adapters.server.baseUrl}/${page}`).catch(logFailure),
    openSubscriptionManagement: () => void adapters.storeBilling.openSubscriptionManagement().catch(logFailure),
  };
}
