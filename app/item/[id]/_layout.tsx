import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ItemLayout } from '@/components/item/ItemLayout';

export default function ItemRouteLayout(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ItemLayout itemId={id}>
      <Stack screenOptions={{ headerShown: false }} />
    </ItemLayout>
  );
}
