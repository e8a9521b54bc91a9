import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DirectionStyles } from '@/components/item/directionStyles';
import { useIsLargeText } from '@/components/item/useIsLargeText';
import { BaseText } from '@/components/ui/BaseText';
import { PressableView } from '@/components/ui/PressableView';
import { formatTimestamp } from '@/lib/time';
import { SPACING, TOUCH_TARGET_SIZE, useColors } from '@/theme';
import type { Segment } from '@/types/item';

import { SegmentText } from './SegmentText';

const TIME_CHARACTER_WIDTH = 7;

interface SegmentRowProps {
  segment: Segment;
  segmentIndex: number;
  isActive: boolean;
  /** The character count of the transcript's longest timestamp. */
  timeLength: number;
  direction: DirectionStyles;
  onPress(segment: Segment): void;
  onEdit?(segment: Segment): void;
}

/** Memoized, so that a step of playback renders only the rows that change. */
export const SegmentRow = memo(function SegmentRow({
  segment,
  segmentIndex,
  isActive,
  timeLength,
  direction,
  onPress,
  onEdit,
}: SegmentRowProps): ReactElement {
  const { t } = useTranslation('item');
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const editSegment = onEdit && (() => onEdit(segment));

  return (
    <PressableView
      aria-current={isActive}
      accessibilityActions={editSegment && [{ name: 'longpress', label: t('transcript.edit') }]}
      onAccessibilityAction={editSegment}
      onPress={() => onPress(segment)}
      onLongPress={editSegment}
      style={[
        styles.row,
        !isLargeText && [styles.columns, direction.row],
        isActive && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <BaseText
        variant="label"
        color={isActive ? 'primary' : 'onSurfaceVariant'}
        style={[styles.time, { minWidth: timeLength * TIME_CHARACTER_WIDTH * fontScale }]}
      >
        {formatTimestamp(segment.startMs)}
      </BaseText>
      <View style={!isLargeText && styles.texts}>
        <SegmentText text={segment.text} segmentIndex={segmentIndex} style={direction.text} />
        {segment.originalText !== null && (
          <BaseText variant="label" color="onSurfaceVariant">
            {t('transcript.edited')}
          </BaseText>
        )}
      </View>
    </PressableView>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, padding: 10, borderRadius: 11 },
  columns: { gap: SPACING.md },
  time: { lineHeight: 24 },
  texts: { flex: 1 },
});
