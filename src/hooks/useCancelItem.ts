import { useServices } from './useServices';

export function useCancelItem(): (itemId: string) => void {
  const { adapters, pipeline } = useServices();
  return (itemId) =>
    void pipeline.cancel(itemId).catch((error: unknown) => adapters.logError(`Item ${itemId} still runs.`, error));
}
