import { useServices } from './useServices';

/** Returns a function that hides an item at once. The Library offers Undo, and then deletes the item. */
export function useDeleteItem(): (itemId: string) => void {
  const { adapters, library } = useServices();
  return (itemId) =>
    void library.deleteWithUndo(itemId).catch((error: unknown) => adapters.logError('The deletion failed.', error));
}
