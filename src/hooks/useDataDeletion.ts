import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from './useServices';

export type AccountDeletionStatus = 'signInRequired' | 'pending' | 'deleted';

export function useDeleteAllData(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useServices().dataDeletion.deleteAll });
}

/** Returns null when no deletion is pending or has just been completed. */
export function useAccountDeletionStatus(): AccountDeletionStatus | null {
  const { dataDeletion, pendingDeletions } = useServices();
  const { deletions, isSignInRequired } = useStore(pendingDeletions.store);
  const { isDeleted } = useStore(dataDeletion.store);
  if (isSignInRequired) return 'signInRequired';
  if (deletions.some(({ kind }) => kind === 'account')) return 'pending';
  return isDeleted ? 'deleted' : null;
}
