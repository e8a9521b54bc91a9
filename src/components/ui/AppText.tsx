import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { TEXT_STYLES, useColors, type ColorRole, type TextVariant } from '@/theme';

const MAX_FONT_SCALE = 2;
/** Handwritten headings start large, so they scale less. */
const MAX_HEADING_FONT_SCALE = 1.4;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const isHandwritten = variant === 'display' || variant === 'heading';
  return (
    <Text
      maxFontSizeMultiplier={isHandwritten ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color] }, align && { textAlign: align }, style]}
    />
  );
}
