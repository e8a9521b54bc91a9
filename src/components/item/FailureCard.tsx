import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { useCancelItem } from '@/hooks/useCancelItem';
import { useFailureText } from '@/hooks/useFailureText';
import { useRetryItem } from '@/hooks/useRetryItem';
import type { Item } from '@/types/item';

/** Says why processing stopped and what is safe, which depends on the step that failed. */
export function FailureCard({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('item');
  const router = useRouter();
  const retryItem = useRetryItem();
  const cancelItem = useCancelItem();
  const failure = item.failure ?? { code: 'unexpected' };
  const generalMessage = useFailureText()(failure).message;

  function getMessage(): string {
    if (item.isTranscribingAgain) return t('failure.oldTranscriptKept');
    if (item.transcriptVersion > 0) {
      if (failure.code === 'minutes_exhausted') return `${t('failure.transcriptSaved')} ${generalMessage}`;
      return `${t('failure.transcriptSaved')} ${t(failure.code === 'offline' ? 'failure.connectForSummary' : 'failure.retryForSummary')}`;
    }
    if (failure.code === 'media_missing') return t('failure.importAgain');
    if (failure.code === 'offline') return t('failure.connectToContinue');
    return generalMessage;
  }

  const canImportInstead = failure.code === 'link_unavailable' || failure.code === 'media_missing';
  return (
    <ErrorCard failure={failure} message={getMessage()} onRetry={() => retryItem(item.id)}>
      {item.isTranscribingAgain && (
        <Button variant="secondary" label={t('failure.keepOld')} onPress={() => cancelItem(item.id)} />
      )}
      {!item.isTranscribingAgain && canImportInstead && (
        <Button
          variant="secondary"
          icon="document-outline"
          label={t('failure.importFile')}
          onPress={() => router.push('/import')}
        />
      )}
    </ErrorCard>
  );
}
