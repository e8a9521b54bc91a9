import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '@/theme';
import type { ModelState, Quality } from '@/types/model';

import { BaseText } from '../ui/BaseText';
import { ProgressBar } from '../ui/ProgressBar';
import { ModelControls } from './ModelControls';
import { ModelFailureCard } from './ModelFailureCard';
import { toMegabytes } from './toMegabytes';

const MIN_TEXT_WIDTH = 104;

interface ModelRowProps {
  quality: Quality;
  model: ModelState;
  isActive: boolean;
}

/** The controls move below the text when large text or a long translation leaves no room beside it. */
export function ModelRow({ quality, model, isActive }: ModelRowProps): ReactElement {
  const { t } = useTranslation('models');
  const { fontScale } = useWindowDimensions();
  const { status, bytes, receivedBytes, failure } = model;
  const name = t(`quality.${quality}`);
  const isIncomplete = status !== 'absent' && status !== 'installed';
  const sizes = { size: toMegabytes(bytes), received: toMegabytes(receivedBytes) };
  return (
    <View role="group" aria-label={name} style={styles.container}>
      <View style={styles.row}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <BaseText variant="bodyStrong">{name}</BaseText>
          <BaseText variant="caption" color="onSurfaceVariant" style={styles.description}>
            {isIncomplete ? t(`status.${status}`, sizes) : t(`description.${quality}`, sizes)}
          </BaseText>
        </View>
        <ModelControls quality={quality} model={model} isActive={isActive} />
      </View>
      {isIncomplete && <ProgressBar fraction={receivedBytes / bytes} label={t('label.progress', { name })} />}
      {failure && <ModelFailureCard name={name} model={model} failure={failure} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingVertical: 10 },
  row: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  texts: { flexGrow: 1, flexShrink: 1 },
  description: { fontVariant: ['tabular-nums'] },
});
