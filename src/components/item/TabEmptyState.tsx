import type { ComponentProps, ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';

import { useIsShortWindow } from './useIsShortWindow';

/** Omits the icon where it would push the text out of the room below the player. */
export function TabEmptyState({ icon, ...props }: ComponentProps<typeof EmptyState>): ReactElement {
  const isShortWindow = useIsShortWindow();
  return <EmptyState {...props} icon={isShortWindow ? undefined : icon} />;
}
