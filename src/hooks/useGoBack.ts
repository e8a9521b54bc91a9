import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns to the previous screen, or to the Library when a deep link opened this one. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}
