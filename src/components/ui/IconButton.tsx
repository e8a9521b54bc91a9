import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, TOUCH_TARGET_SIZE, type ColorRole } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableView } from './PressableView';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  size?: number;
  color?: ColorRole;
  tint?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = 24,
  color,
  tint,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <PressableView
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={size} color={color} tint={tint} />
    </PressableView>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
