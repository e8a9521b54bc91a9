import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SCREEN_MARGIN, SPACING, useColors } from '@/theme';

import { BaseText } from './BaseText';
import { Icon, type IconName } from './Icon';
import { PressableView } from './PressableView';

const BUTTON_SIZE = 58;

/** The bottom padding with which a list scrolls its last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  isLabelVisible?: boolean;
  /** Further distance from the bottom, to clear something that lies over the parent. */
  bottomOffset?: number;
  onPress(): void;
}

/** Floats in the bottom right corner of its parent. */
export function FloatingButton({
  icon,
  label,
  isLabelVisible = false,
  bottomOffset = 0,
  onPress,
}: FloatingButtonProps): ReactElement {
  const colors = useColors();
  return (
    <PressableView
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        isLabelVisible && styles.extended,
        { marginBottom: bottomOffset, backgroundColor: colors.primary, boxShadow: `0 6px 16px ${colors.primary}59` },
      ]}
    >
      <Icon name={icon} size={isLabelVisible ? 22 : 30} color="onPrimary" />
      {isLabelVisible && (
        <BaseText variant="readingStrong" color="onPrimary">
          {label}
        </BaseText>
      )}
    </PressableView>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SPACING.lg,
    minWidth: BUTTON_SIZE,
    minHeight: BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  extended: { paddingHorizontal: SPACING.xl },
});
