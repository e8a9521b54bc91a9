import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { useCardStyle } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { PressableView } from '@/components/ui/PressableView';
import { ThumbnailFrame } from '@/components/ui/ThumbnailFrame';
import { useDeleteItem } from '@/hooks/useDeleteItem';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useRetryItem } from '@/hooks/useRetryItem';
import { useThumbnailUri } from '@/hooks/useThumbnailUri';
import { formatDate } from '@/lib/formatDate';
import type { Period } from '@/services/library/libraryEntries';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme';
import type { Item } from '@/types/item';

import { ItemCaption } from './ItemCaption';
import { ItemStatusLine } from './ItemStatusLine';
import { SwipeToDelete } from './SwipeToDelete';

const CARD_PADDING = 10;

interface ItemRowProps {
  item: Item;
  period: Period;
  onOpenMenu(itemId: string): void;
}

export const ItemRow = memo(function ItemRow({ item, period, onOpenMenu }: ItemRowProps): ReactElement {
  const { t, i18n } = useTranslation('library');
  const isNarrow = useIsNarrowWindow();
  const cardStyle = useCardStyle();
  const thumbnailUri = useThumbnailUri(item);
  const deleteItem = useDeleteItem();
  const retryItem = useRetryItem();
  const isFailed = item.status === 'failed';
  const dateText =
    period === 'today' || period === 'yesterday'
      ? t('time', { time: formatDate(item.createdAt, i18n.language, 'time') })
      : formatDate(item.createdAt, i18n.language, 'dayAndMonth');

  return (
    <SwipeToDelete recyclingKey={item.id} onDelete={() => deleteItem(item.id)}>
      {(isSwiping) => (
        <View style={[cardStyle, styles.card]}>
          <PressableView
            disabled={isSwiping}
            onPress={() => router.push(`/item/${item.id}`)}
            onLongPress={() => onOpenMenu(item.id)}
            accessibilityActions={[{ name: 'delete', label: t('actions.delete') }]}
            onAccessibilityAction={() => deleteItem(item.id)}
            style={styles.main}
          >
            <ThumbnailFrame
              uri={thumbnailUri}
              seed={item.id}
              durationSec={item.durationSec}
              width={isNarrow ? 72 : 100}
              tiltDegrees={item.createdAt % 2 === 0 ? -1.5 : 1}
            />
            <View style={styles.texts}>
              <BaseText variant="bodyStrong" numberOfLines={2}>
                {item.title}
              </BaseText>
              <ItemCaption sourceType={item.sourceType} detail={dateText} />
              <ItemStatusLine
                item={item}
                style={{ marginRight: (isFailed ? 2 : 1) * TOUCH_TARGET_SIZE - CARD_PADDING }}
              />
            </View>
          </PressableView>
          <View style={styles.actions}>
            {isFailed && (
              <IconButton
                icon="refresh"
                size={20}
                color="primary"
                label={t('actions.retryItem', { title: item.title })}
                onPress={() => retryItem(item.id)}
              />
            )}
            <IconButton
              icon="ellipsis-horizontal"
              size={20}
              color="onSurfaceVariant"
              label={t('actions.open', { title: item.title })}
              onPress={() => onOpenMenu(item.id)}
            />
          </View>
        </View>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  main: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: CARD_PADDING },
  texts: { flex: 1, gap: 2, paddingVertical: 2 },
  actions: { position: 'absolute', right: 0, bottom: 2, flexDirection: 'row' },
});
