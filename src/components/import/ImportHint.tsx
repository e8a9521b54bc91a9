import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '@/components/ui/NoticeCard';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Says what can be imported, until the user has chosen something. */
export function ImportHint(): ReactElement {
  const { t } = useTranslation('import');
  return useIsOnline() ? (
    <NoticeCard tone="neutral" icon="lock-closed-outline" message={t('hint')} />
  ) : (
    <NoticeCard tone="warning" icon="cloud-offline-outline" message={t('offlineHint')} />
  );
}
