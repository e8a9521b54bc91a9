import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { playHaptic } from '@/lib/haptics';
import { CONTROL_HEIGHT, SPACING } from '@/theme';

import { BaseText } from './BaseText';
import { Icon } from './Icon';
import { PressableView } from './PressableView';

interface OptionRowProps {
  title: string;
  description?: string;
  isSelected: boolean;
  onSelect(): void;
  /** A mark before the selection icon. */
  children?: ReactNode;
}

/** One choice of a single-choice list. */
export function OptionRow({ title, description, isSelected, onSelect, children }: OptionRowProps): ReactElement {
  const handlePress = (): void => {
    playHaptic('selection');
    onSelect();
  };
  return (
    <PressableView role="radio" aria-checked={isSelected} onPress={handlePress} style={styles.row}>
      <View style={styles.texts}>
        <BaseText variant="bodyStrong" color={isSelected ? 'primary' : 'onSurface'}>
          {title}
        </BaseText>
        {description !== undefined && (
          <BaseText variant="caption" color="onSurfaceVariant">
            {description}
          </BaseText>
        )}
      </View>
      {children}
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={isSelected ? 'primary' : 'onSurfaceVariant'}
      />
    </PressableView>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
});
