import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { Card } from '@/components/ui/Card';
import { DashedDivider } from '@/components/ui/DashedDivider';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { StorageUsage } from '@/hooks/useStorageUsage';
import { formatBytes } from '@/lib/formatBytes';
import { SPACING } from '@/theme';

/** A smaller share would draw no bar at all. */
const MIN_VISIBLE_FRACTION = 0.02;

export function StorageSummary({ usage }: { usage: StorageUsage }): ReactElement {
  const { recordings, modelBytes, usedBytes, freeBytes } = usage;
  const { t, i18n } = useTranslation('library');
  const freeText = t('storage.free', { size: formatBytes(freeBytes, i18n.language) });
  const fraction = usedBytes === 0 ? 0 : Math.max(MIN_VISIBLE_FRACTION, usedBytes / (usedBytes + freeBytes));
  return (
    <Card style={styles.card}>
      <BaseText variant="figure">{formatBytes(usedBytes, i18n.language)}</BaseText>
      <BaseText color="onSurfaceVariant">
        {t(modelBytes > 0 ? 'storage.countWithModels' : 'storage.count', {
          count: recordings.length,
          size: formatBytes(modelBytes, i18n.language),
        })}
      </BaseText>
      <ProgressBar fraction={fraction} label={freeText} style={styles.spaced} />
      <BaseText variant="captionStrong" color="onSurfaceVariant">
        {freeText}
      </BaseText>
      {recordings.length > 0 && (
        <>
          <DashedDivider style={styles.spaced} />
          <BaseText variant="caption" color="onSurfaceVariant">
            {t('storage.explanation')}
          </BaseText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: SPACING.xs },
  spaced: { marginVertical: 10 },
});
