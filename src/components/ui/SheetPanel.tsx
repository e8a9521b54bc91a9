import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, RADIUS, SCREEN_MARGIN, SPACING, useColors } from '@/theme';

import { HighlightedHeading } from './HighlightedHeading';
import { IconButton } from './IconButton';

const ENTRY_OFFSET = 120;
const DISMISS_DISTANCE = 100;

export interface SheetPanelProps {
  title: string;
  onClose(): void;
  /** Scrolls when it does not fit. */
  children: ReactNode;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** Keeps the full height while the content changes, as in a filtered list. */
  isFullHeight?: boolean;
}

/** A bottom sheet over a scrim that fills its parent. Use it directly in a transparent route, and `Sheet` elsewhere. */
export function SheetPanel({
  title,
  onClose,
  children,
  header,
  footer,
  isFullHeight = false,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offset.set(withTiming(0, { duration: MOTION_DURATION_MS.long })), [offset]);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, { duration: MOTION_DURATION_MS.long }));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: colors.scrim }]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={[{ minHeight: insets.top + SPACING.xxl }, !isFullHeight && styles.grow]}
      />
      <Animated.View
        style={[
          styles.panel,
          isFullHeight && styles.fill,
          { backgroundColor: colors.background, paddingBottom: Math.max(insets.bottom, SPACING.lg) },
          { boxShadow: `0 -1px 0 ${colors.outlineVariant}` },
          offsetStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View>
            <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />
            <View style={styles.titleRow}>
              <View style={styles.fill}>
                <HighlightedHeading variant="heading">{title}</HighlightedHeading>
              </View>
              <IconButton icon="close" color="onSurfaceVariant" label={t('close')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {header !== undefined && <View style={styles.section}>{header}</View>}
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroll} contentContainerStyle={styles.section}>
          {children}
        </ScrollView>
        {footer !== undefined && <View style={[styles.section, styles.footer]}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: { alignSelf: 'center', width: 40, height: 4, marginTop: SPACING.sm, borderRadius: RADIUS.pill },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  scroll: { flexGrow: 0 },
  section: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
  footer: { gap: SPACING.sm },
});
