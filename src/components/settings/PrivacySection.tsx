import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { usePendingItemDeletionCount } from '@/hooks/useDataDeletion';
import { useExternalPages } from '@/hooks/useExternalPages';

export function PrivacySection({ onDeleteData }: { onDeleteData(): void }): ReactElement {
  const { t } = useTranslation('settings');
  const { openLegalPage } = useExternalPages();
  const pendingCount = usePendingItemDeletionCount();

  return (
    <>
      <SectionHeading>{t('privacy.title')}</SectionHeading>
      <ListCard>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('privacy.policy')}
          trailingIcon="open-outline"
          onPress={() => openLegalPage('privacy')}
        />
        <ListRow
          icon="reader-outline"
          title={t('privacy.terms')}
          trailingIcon="open-outline"
          onPress={() => openLegalPage('terms')}
        />
        {pendingCount > 0 && (
          <ListRow
            icon="cloud-upload-outline"
            title={t('privacy.pendingDeletions', { count: pendingCount })}
            description={t('privacy.pendingDescription')}
          />
        )}
        <ListRow
          icon="trash-outline"
          color="error"
          title={t('deletion.open')}
          trailingIcon={null}
          onPress={onDeleteData}
        />
      </ListCard>
    </>
  );
}
