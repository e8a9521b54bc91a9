import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/lib/haptics';

import { useServices } from './useServices';
import { useShowSnackbar } from './useSnackbar';

/** Returns a function that hides an item at once, and deletes it unless the user presses Undo. */
export function useDeleteItem(): (itemId: string) => void {
  const { t } = useTranslation('library');
  const { adapters, items, library } = useServices();
  const showSnackbar = useShowSnackbar();

  return (itemId) => {
    const logFailure = (error: unknown): void => adapters.logError(`The deletion of item ${itemId} failed.`, error);
    playHaptic('deletion');
    library.hideItem(itemId).catch(logFailure);
    showSnackbar({
      text: t('deletion.done', { title: items.get(itemId)?.title }),
      action: { label: t('deletion.undo'), onPress: () => void library.restoreItem(itemId).catch(logFailure) },
      onExpire: () => void library.deleteItem(itemId).catch(logFailure),
    });
  };
}
