import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Returns null unless a link's audio is being downloaded for playback. */
export function useMediaDownloadFraction(itemId: string): number | null {
  return useStore(useServices().pipeline.store, (state) => state.downloadFractionByItemId[itemId] ?? null);
}
