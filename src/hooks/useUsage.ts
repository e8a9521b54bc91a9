import { useStore } from 'zustand';

import { getMinutesLeft, type UsageState } from '@/services/account/usageState';

import { useServices } from './useServices';

export function useUsage(): UsageState & { minutesLeft: number } {
  const usage = useStore(useServices().usage.store);
  return { ...usage, minutesLeft: getMinutesLeft(usage) };
}
