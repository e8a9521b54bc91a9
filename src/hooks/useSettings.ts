import { useStore } from 'zustand';

import type { Settings } from '@/services/core/settings';

import { useServices } from './useServices';

export function useSettings(): Settings {
  return useStore(useServices().settings.store);
}
