import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { CONTROL_HEIGHT, RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors, type ColorRole } from '@/theme';

import { BaseText } from './BaseText';
import { Icon, type IconName } from './Icon';
import { PressableView } from './PressableView';

interface ButtonColors {
  content: ColorRole;
  background?: ColorRole;
  border?: ColorRole;
}

const VARIANT_COLORS = {
  primary: { content: 'onPrimary', background: 'primary' },
  secondary: { content: 'onSurface', background: 'surface', border: 'outlineVariant' },
  destructive: { content: 'surface', background: 'error' },
  text: { content: 'primary' },
  inverse: { content: 'inverseOnSurface', background: 'inverseSurface' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = { content: 'onSurfaceVariant', background: 'surfaceVariant' };

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  /** A small rounded button, for toolbars and rows. */
  isCompact?: boolean;
  icon?: IconName;
  /** Artwork in place of `icon`. */
  logo?: ReactElement;
  trailingIcon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** Its label wraps, which Paper's button does not allow, so that large text and long translations stay whole. */
export function Button({
  label,
  variant = 'primary',
  isCompact = false,
  icon,
  logo,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const colors = useColors();
  const variantColors: ButtonColors = VARIANT_COLORS[variant];
  const { content, background, border } = isDisabled ? DISABLED_COLORS : variantColors;
  const iconSize = isCompact ? 16 : 20;
  return (
    <PressableView
      {...pressableProps}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && variant !== 'text' && { backgroundColor: colors[background] },
        border && { borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size={iconSize} color={colors[content]} />}
      {!isLoading && logo}
      {!isLoading && icon && <Icon name={icon} size={iconSize} color={content} />}
      <BaseText
        variant={isCompact ? 'captionStrong' : 'readingStrong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </BaseText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={content} />}
    </PressableView>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
