import { createContext, useContext } from 'react';

import type { SnackbarMessage, SnackbarStore } from '@/stores/snackbarStore';

export const SnackbarContext = createContext<SnackbarStore | null>(null);

export function useSnackbarStore(): SnackbarStore {
  const store = useContext(SnackbarContext);
  if (!store) throw new Error('useSnackbarStore was called outside SnackbarContext.');
  return store;
}

export function useShowSnackbar(): (message: SnackbarMessage) => void {
  return useSnackbarStore().getState().showMessage;
}
