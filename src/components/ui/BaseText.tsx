import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { TEXT_STYLES, useColors, type ColorRole, type TextVariant } from '@/theme';

const MAX_FONT_SCALE = 2;
/** Handwritten headings start large, so they scale less. */
const MAX_HEADING_FONT_SCALE = 1.4;

export interface BaseTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
}

export function BaseText({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...textProps
}: BaseTextProps): ReactElement {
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
