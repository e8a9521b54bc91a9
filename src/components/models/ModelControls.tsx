import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useModelActions } from '@/hooks/useModels';
import { SPACING } from '@/theme';
import type { ModelState, Quality } from '@/types/model';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { StatusChip } from '../ui/StatusChip';
import { DeleteModelButton } from './DeleteModelButton';

interface ModelControlsProps {
  quality: Quality;
  model: ModelState;
  isActive: boolean;
}

export function ModelControls({ quality, model, isActive }: ModelControlsProps): ReactElement {
  const { t } = useTranslation('models');
  const actions = useModelActions();
  const isNarrowWindow = useIsNarrowWindow();
  const name = t(`quality.${quality}`);
  const { status } = model;

  const selectionControl = isActive ? (
    <StatusChip label={t('inUse')} tone="success" icon="checkmark" />
  ) : (
    <Button
      isCompact
      variant="secondary"
      label={t('use')}
      aria-label={t('label.use', { name })}
      onPress={() => actions.activate(quality)}
      style={styles.useButton}
    />
  );
  if (quality === 'fast') return selectionControl;

  const downloadAction = status === 'paused' ? 'resume' : 'download';
  return (
    <View style={styles.controls}>
      {status === 'installed' && selectionControl}
      {status === 'installed' && <DeleteModelButton quality={quality} bytes={model.bytes} isActive={isActive} />}
      {(status === 'absent' || status === 'paused') && (
        <Button
          isCompact
          variant="secondary"
          icon={status === 'absent' && !isNarrowWindow ? 'download-outline' : undefined}
          label={t(downloadAction)}
          aria-label={t(`label.${downloadAction}`, { name })}
          onPress={() => actions.download(quality)}
        />
      )}
      {status !== 'absent' && status !== 'installed' && (
        <IconButton
          icon="close"
          size={20}
          color="onSurfaceVariant"
          label={t('label.cancel', { name })}
          onPress={() => actions.delete(quality)}
          style={styles.lastIcon}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  lastIcon: { marginRight: -SPACING.md },
  useButton: { paddingHorizontal: SPACING.xl },
});
