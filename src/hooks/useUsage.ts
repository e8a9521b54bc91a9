import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useStore } from 'zustand';

import { getMinutesLeft, type UsageState } from '@/services/account/usageState';

import { useServices } from './useServices';

export function useUsage(): UsageState & { minutesLeft: number } {
  const usage = useStore(useServices().usage.store);
  return { ...usage, minutesLeft: getMinutesLeft(usage) };
}

/** Picks up minutes that were used on another device. After a failure the last known count stays on screen. */
export function useRefreshUsageOnFocus(): void {
  useFocusEffect(useMutation({ mutationFn: useServices().usage.refresh }).mutate);
}
