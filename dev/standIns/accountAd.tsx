import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';

/** A fake advertisement in the banner's slot. */
export function FakeAd(): ReactElement {
  return (
    <>
      <AppText variant="captionStrong" numberOfLines={1}>
        Example Stationery
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
        Notebooks at example.org
      </AppText>
    </>
  );
}
