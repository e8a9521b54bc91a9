import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { useDeleteAllData } from '@/hooks/useDataDeletion';
import { useExternalPages } from '@/hooks/useExternalPages';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsPro } from '@/hooks/useIsPro';
import { playHaptic } from '@/lib/haptics';

export function DeleteDataSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  const isPro = useIsPro();
  const { openSubscriptionManagement } = useExternalPages();
  const deletion = useDeleteAllData();

  return (
    <ConfirmSheet
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={t(deletion.isPending ? 'deletion.deleting' : 'deletion.confirm')}
      isDestructive
      isBusy={deletion.isPending}
      onConfirm={() => {
        playHaptic('deletion');
        deletion.mutate();
      }}
      onClose={onClose}
    >
      {deletion.isError && <NoticeCard tone="error" icon="alert-circle-outline" message={t('deletion.failed')} />}
      {!isOnline && (
        <NoticeCard
          tone="warning"
          icon="cloud-offline-outline"
          title={t('deletion.offlineTitle')}
          message={t('deletion.offlineMessage')}
        />
      )}
      {isPro && (
        <NoticeCard
          tone="warning"
          icon="card-outline"
          title={t('deletion.proTitle')}
          message={t('deletion.proMessage')}
        >
          <Button label={t('plan.manage')} variant="secondary" isCompact onPress={openSubscriptionManagement} />
        </NoticeCard>
      )}
      <ListCard>
        <ListRow
          icon="phone-portrait-outline"
          title={t('deletion.phoneTitle')}
          description={t('deletion.phoneMessage')}
        />
        <ListRow icon="cloud-outline" title={t('deletion.serverTitle')} description={t('deletion.serverMessage')} />
      </ListCard>
    </ConfirmSheet>
  );
}
