import type { Item } from '@/types/item';

import { useServices } from './useServices';

export function useThumbnailUri({ thumbnailPath }: Item): string | null {
  const { files } = useServices().adapters;
  return thumbnailPath === null ? null : files.getUri(thumbnailPath);
}
