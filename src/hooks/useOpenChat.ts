import { useRouter } from 'expo-router';

import { useItemScreen } from './useItemScreen';

export function useOpenChat(): () => void {
  const { item } = useItemScreen();
  const router = useRouter();
  return () => router.navigate(`/item/${item.id}/chat`);
}
