import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { useColors, type ColorRole } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** A literal colour, for icons on top of media. */
  tint?: string;
}

/** Decorative: the surrounding control carries the label. */
export function Icon({ name, size = 20, color = 'onSurface', tint }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
}
