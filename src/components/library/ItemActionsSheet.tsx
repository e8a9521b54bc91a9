import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BaseText } from '@/components/ui/BaseText';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useCancelItem } from '@/hooks/useCancelItem';
import { useDeleteItem } from '@/hooks/useDeleteItem';
import { useRetryItem } from '@/hooks/useRetryItem';
import { isProcessing, needsTranscript, type Item } from '@/types/item';

export function ItemActionsSheet({ item, onClose }: { item: Item; onClose(): void }): ReactElement {
  const { t } = useTranslation('library');
  const cancelItem = useCancelItem();
  const deleteItem = useDeleteItem();
  const retryItem = useRetryItem();

  function runAction(action: (itemId: string) => void): void {
    onClose();
    action(item.id);
  }

  return (
    <Sheet title={t('actions.title')} onClose={onClose}>
      <BaseText variant="readingStrong" numberOfLines={4}>
        {item.title}
      </BaseText>
      {item.failure && <ErrorCard failure={item.failure} onRetry={() => runAction(retryItem)} />}
      <ListCard>
        {isProcessing(item) && (
          <ListRow
            icon="stop-circle-outline"
            title={t('actions.cancel')}
            description={needsTranscript(item) ? t('actions.cancelDescription') : undefined}
            trailingIcon={null}
            onPress={() => runAction(cancelItem)}
          />
        )}
        <ListRow
          icon="trash-outline"
          color="error"
          title={t('actions.delete')}
          description={t('actions.deleteDescription')}
          trailingIcon={null}
          onPress={() => runAction(deleteItem)}
        />
      </ListCard>
    </Sheet>
  );
}
