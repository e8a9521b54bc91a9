import type { ReactElement } from 'react';

import { BaseText } from '@/components/ui/BaseText';

/** A fake advertisement in the banner's slot. */
export function FakeAd(): ReactElement {
  return (
    <>
      <BaseText variant="captionStrong" numberOfLines={1}>
        Example Stationery
      </BaseText>
      <BaseText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
        Notebooks at example.org
      </BaseText>
    </>
  );
}
