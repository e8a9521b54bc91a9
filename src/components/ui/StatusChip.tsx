import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useColors, type ColorRole } from '@/theme';

import { BaseText } from './BaseText';
import { Icon, type IconName } from './Icon';

const TONE_COLORS = {
  neutral: { content: 'onSurfaceVariant', background: 'surfaceVariant' },
  primary: { content: 'primary', background: 'primaryContainer' },
  success: { content: 'success', background: 'successContainer' },
  warning: { content: 'warning', background: 'warningContainer' },
  error: { content: 'error', background: 'errorContainer' },
} satisfies Record<string, { content: ColorRole; background: ColorRole }>;

export type Tone = keyof typeof TONE_COLORS;

export function getToneColors(tone: Tone): { content: ColorRole; background: ColorRole } {
  return TONE_COLORS[tone];
}

export function StatusChip({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }): ReactElement {
  const colors = useColors();
  const { content, background } = getToneColors(tone);
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={12} color={content} />}
      <BaseText variant="label" color={content} style={styles.label}>
        {label}
      </BaseText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1 },
});
