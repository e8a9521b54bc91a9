import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useExternalPages } from '@/hooks/useExternalPages';

export function PrivacySection({ onDeleteData }: { onDeleteData(): void }): ReactElement {
  const { t } = useTranslation('settings');
  const { openLegalPage } = useExternalPages();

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
