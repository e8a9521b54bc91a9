import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { useRemoveMedia, type StoredRecording } from '@/hooks/useStorageUsage';
import { toFailure } from '@/lib/appError';
import { formatBytes } from '@/lib/formatBytes';

export function RemoveMediaSheet({ item, bytes, onClose }: StoredRecording & { onClose(): void }): ReactElement {
  const { t, i18n } = useTranslation('library');
  const { mutate, isPending, error } = useRemoveMedia();
  return (
    <ConfirmSheet
      title={t('storage.confirmTitle')}
      message={t(item.sourceType === 'link' ? 'storage.confirmLink' : 'storage.confirmFile', { title: item.title })}
      confirmLabel={t('storage.confirm', { size: formatBytes(bytes, i18n.language) })}
      isDestructive
      isBusy={isPending}
      onConfirm={() => mutate(item.id, { onSuccess: onClose })}
      onClose={onClose}
    >
      {error && <ErrorCard failure={toFailure(error)} />}
    </ConfirmSheet>
  );
}
