import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '@/components/ui/NoticeCard';
import type { AccountDeletionStatus } from '@/hooks/useDataDeletion';

const APPEARANCES = {
  deleted: { tone: 'success', icon: 'checkmark-circle-outline' },
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  signInRequired: { tone: 'warning', icon: 'key-outline' },
} as const;

export function DeletionNotice({ status }: { status: AccountDeletionStatus }): ReactElement {
  const { t } = useTranslation('account');
  return (
    <NoticeCard
      {...APPEARANCES[status]}
      title={t(`deletion.${status}.title`)}
      message={t(`deletion.${status}.message`)}
    />
  );
}
