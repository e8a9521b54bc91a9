import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QualityHint } from '@/components/models/QualityHint';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { useIsPro } from '@/hooks/useIsPro';
import { useTranscribeAgain } from '@/hooks/useItemActions';
import { useTranscript } from '@/hooks/useTranscript';
import { useUsage } from '@/hooks/useUsage';
import { toFailure } from '@/lib/appError';
import { getChargeMinutes } from '@/lib/time';
import type { Item } from '@/types/item';

export function TranscribeAgainSheet({ item, onClose }: { item: Item; onClose(): void }): ReactElement {
  const { t } = useTranslation('item');
  const transcribeAgain = useTranscribeAgain();
  const isPro = useIsPro();
  const { minutesLeft } = useUsage();
  const editCount = useTranscript(item.id)?.filter((segment) => segment.originalText !== null).length ?? 0;

  return (
    <ConfirmSheet
      title={t('transcribeAgain.title')}
      message={t('transcribeAgain.message')}
      confirmLabel={t(editCount > 0 ? 'transcribeAgain.replaceEdits' : 'menu.transcribeAgain')}
      isDestructive={editCount > 0}
      isBusy={transcribeAgain.isPending}
      onConfirm={() => transcribeAgain.mutate(item.id, { onSuccess: onClose })}
      onClose={onClose}
    >
      {transcribeAgain.error && <ErrorCard failure={toFailure(transcribeAgain.error)} />}
      {!isPro && (
        <NoticeCard
          tone="neutral"
          icon="time-outline"
          message={t('transcribeAgain.charge', { count: getChargeMinutes(item.durationSec), minutesLeft })}
        />
      )}
      {editCount > 0 && (
        <NoticeCard tone="warning" icon="create-outline" message={t('transcribeAgain.edits', { count: editCount })} />
      )}
      <QualityHint lang={item.sourceLang} />
    </ConfirmSheet>
  );
}
