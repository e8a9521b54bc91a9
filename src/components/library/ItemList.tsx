import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useLibraryEntries } from '@/hooks/useLibraryItems';
import { formatDate } from '@/lib/formatDate';
import type { LibraryEntry, Period } from '@/services/library/libraryEntries';
import { SCREEN_MARGIN } from '@/theme';
import type { Item } from '@/types/item';

import { ItemActionsSheet } from './ItemActionsSheet';
import { ItemRow } from './ItemRow';
import { LibraryNotices } from './LibraryNotices';

export function ItemList({ items }: { items: Item[] }): ReactElement {
  const entries = useLibraryEntries(items);
  const [menuItemId, setMenuItemId] = useState<string | null>(null);
  const menuItem = items.find(({ id }) => id === menuItemId);

  const renderEntry = useCallback(
    ({ item: entry }: { item: LibraryEntry }) =>
      entry.kind === 'heading' ? (
        <PeriodHeading period={entry.period} />
      ) : (
        <ItemRow item={entry.item} period={entry.period} onOpenMenu={setMenuItemId} />
      ),
    [],
  );

  return (
    <>
      <FlashList
        data={entries}
        renderItem={renderEntry}
        keyExtractor={(entry) => (entry.kind === 'heading' ? String(entry.period) : entry.item.id)}
        getItemType={(entry) => entry.kind}
        // A new item appears at the top, where the default would leave it scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={LibraryNotices}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {menuItem && <ItemActionsSheet item={menuItem} onClose={() => setMenuItemId(null)} />}
    </>
  );
}

function PeriodHeading({ period }: { period: Period }): ReactElement {
  const { t, i18n } = useTranslation('library');
  return (
    <SectionHeading>
      {typeof period === 'number' ? formatDate(period, i18n.language, 'monthAndYear') : t(`periods.${period}`)}
    </SectionHeading>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
