import type { IconName } from '@/components/ui/Icon';
import type { SourceType } from '@/types/item';

export const SOURCE_ICONS: Record<SourceType, IconName> = {
  link: 'link-outline',
  file: 'document-outline',
  photo: 'images-outline',
};
