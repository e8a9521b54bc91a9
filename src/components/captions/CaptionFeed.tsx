import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useCaptionState, useCopyCaptions } from '@/hooks/useCaptions';
import { useServices } from '@/hooks/useServices';
import { formatTimestamp } from '@/lib/time';
import type { CaptionLine } from '@/services/captions/captionState';
import { ARTWORK_COLORS, DARK_COLORS, MEDIA_COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from '@/theme';

import { CaptionText } from './CaptionText';

/** The list follows new lines while it is scrolled to within this distance of its end. */
const FOLLOW_DISTANCE = 48;

/** The lines of the current or last run. */
export function CaptionFeed(): ReactElement {
  const { t } = useTranslation('captions');
  const colors = useColors();
  const { captions } = useServices();
  const copyCaptions = useCopyCaptions();
  const lines = useCaptionState((state) => state.lines);
  const isRunning = useCaptionState((state) => state.status === 'running');
  const buttonProps = { size: 20, tint: MEDIA_COLORS.foregroundVariant };
  return (
    <View style={[styles.panel, { borderColor: colors.outlineVariant }]}>
      <View style={styles.toolbar}>
        <View style={[styles.dot, { backgroundColor: isRunning ? ARTWORK_COLORS.coral : MEDIA_COLORS.track }]} />
        <RunStatus isRunning={isRunning} />
        {lines.length > 0 && (
          <IconButton {...buttonProps} icon="copy-outline" label={t('feed.copy')} onPress={() => copyCaptions(lines)} />
        )}
        {!isRunning && <IconButton {...buttonProps} icon="close" label={t('feed.clear')} onPress={captions.reset} />}
      </View>
      {lines.length > 0 ? <LineList lines={lines} isRunning={isRunning} /> : <ListeningHint />}
    </View>
  );
}

function RunStatus({ isRunning }: { isRunning: boolean }): ReactElement {
  const { t } = useTranslation('captions');
  const elapsedSec = useCaptionState((state) => state.elapsedSec);
  return (
    <BaseText variant="label" style={[styles.status, styles.secondaryText]}>
      {t(isRunning ? 'feed.live' : 'feed.ended')} · {formatTimestamp(elapsedSec * 1000)}
    </BaseText>
  );
}

function LineList({ lines, isRunning }: { lines: CaptionLine[]; isRunning: boolean }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const isFollowingRef = useRef(true);
  const offsetRef = useRef(0);
  // A new line also moves the end away, so only scrolling up stops the following.
  const updateFollowing = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void => {
    const isNearEnd = contentSize.height - contentOffset.y - layoutMeasurement.height < FOLLOW_DISTANCE;
    if (isNearEnd || contentOffset.y < offsetRef.current) isFollowingRef.current = isNearEnd;
    offsetRef.current = contentOffset.y;
  };
  const followEnd = (): void => {
    if (isFollowingRef.current) scrollViewRef.current?.scrollToEnd({ animated: false });
  };
  return (
    <View style={styles.listArea}>
      <ScrollView
        ref={scrollViewRef}
        role="log"
        nestedScrollEnabled
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => updateFollowing(nativeEvent)}
        onContentSizeChange={followEnd}
        onLayout={followEnd}
        style={StyleSheet.absoluteFill}
        contentContainerStyle={styles.lines}
      >
        {lines.map(({ id, original, translation, isTranslating }, index) => (
          <CaptionText
            key={id}
            original={original}
            translation={translation ?? (isTranslating ? '…' : null)}
            isDimmed={isRunning && index < lines.length - 1}
          />
        ))}
      </ScrollView>
    </View>
  );
}

function ListeningHint(): ReactElement {
  const { t } = useTranslation('captions');
  const source = useCaptionState((state) => state.source);
  return (
    <View style={styles.hint}>
      <Icon name={source === 'apps' ? 'albums-outline' : 'mic-outline'} size={32} tint={ARTWORK_COLORS.yellow} />
      <BaseText variant="heading" align="center" style={styles.primaryText}>
        {t('feed.listening')}
      </BaseText>
      <BaseText variant="caption" align="center" style={styles.secondaryText}>
        {t(`feed.hint.${source}`)}
      </BaseText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: MEDIA_COLORS.background,
  },
  toolbar: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: DARK_COLORS.outlineVariant,
  },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  status: { flex: 1, marginLeft: SPACING.sm },
  listArea: { flexGrow: 1, minHeight: 170 },
  lines: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.lg, padding: SPACING.lg },
  hint: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxxl,
    paddingVertical: SPACING.xl,
  },
  primaryText: { color: MEDIA_COLORS.foreground },
  secondaryText: { color: MEDIA_COLORS.foregroundVariant },
});
