import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playHaptic } from '@/lib/haptics';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from '@/theme';

import { BaseText } from './BaseText';
import { PressableView } from './PressableView';

const TRACK_INSET = 3;
/** The labels share one row, where larger text would break inside words. */
const MAX_LABEL_FONT_SCALE = 1.4;

interface SegmentedControlProps<Value extends string | number> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.surfaceSelected, boxShadow: `0 1px 3px ${colors.shadow}` };
  const selectValue = (nextValue: Value): void => {
    playHaptic('selection');
    onChange(nextValue);
  };
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableView
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <BaseText
                variant="captionStrong"
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </BaseText>
            </View>
          </PressableView>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.control },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET_SIZE, padding: TRACK_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control - TRACK_INSET,
  },
  label: { fontSize: 14 },
});
