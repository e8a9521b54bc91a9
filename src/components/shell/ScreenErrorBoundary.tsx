import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/useServices';

import { ErrorScreen } from './ErrorScreen';

/** Confines a rendering error to one screen, so that navigation and background work continue. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { adapters } = useServices();
  const router = useRouter();
  return (
    <ErrorBoundary
      onError={(error) => adapters.logError('A screen failed to render.', error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <ErrorScreen onRetry={resetErrorBoundary}>
          {router.canGoBack() && <Button label={t('back')} variant="secondary" onPress={router.back} />}
        </ErrorScreen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
