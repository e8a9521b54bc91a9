import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ItemTabs } from '@/components/item/ItemTabs';

export default function ItemRoute(): ReactElement {
  const { startMs, query } = useLocalSearchParams<{ startMs?: string; query?: string }>();
  return <ItemTabs startMs={startMs} initialQuery={query?.toString()} />;
}
