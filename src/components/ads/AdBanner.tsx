import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { Button } from '@/components/ui/Button';
import { useIsPro } from '@/hooks/useIsPro';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { useServices } from '@/hooks/useServices';
import { CONTROL_HEIGHT, RADIUS, SCREEN_MARGIN, SPACING, useColors } from '@/theme';

const MAX_FONT_SCALE_WITH_PLACEHOLDER = 1.3;

/** Renders nothing for Pro. */
export function AdBanner(): ReactElement | null {
  const { t } = useTranslation('paywall');
  const colors = useColors();
  const { AdContent } = useServices().adapters;
  const openPaywall = useOpenPaywall();
  const hasPlaceholder = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_PLACEHOLDER && !AdContent;
  if (useIsPro()) return null;

  return (
    <View
      testID="ad-banner"
      style={[styles.banner, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      <View style={[styles.badge, { backgroundColor: colors.surfaceVariant }]}>
        <BaseText variant="label" color="onSurfaceVariant">
          {t('ad.badge')}
        </BaseText>
      </View>
      <View style={styles.content}>
        {AdContent && <AdContent />}
        {hasPlaceholder && (
          <BaseText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
            {t('ad.placeholder')}
          </BaseText>
        )}
      </View>
      <Button
        label={t('ad.remove')}
        variant="text"
        isCompact
        style={styles.button}
        onPress={() => openPaywall({ kind: 'ads' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 6,
    borderTopWidth: 1,
  },
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADIUS.chip },
  content: { flex: 1 },
  button: { maxWidth: '55%' },
});
