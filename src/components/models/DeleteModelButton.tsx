import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useModelActions } from '@/hooks/useModels';
import { SPACING } from '@/theme';
import type { DownloadableQuality } from '@/types/model';

import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { toMegabytes } from './toMegabytes';

interface DeleteModelButtonProps {
  quality: DownloadableQuality;
  bytes: number;
  isActive: boolean;
}

export function DeleteModelButton({ quality, bytes, isActive }: DeleteModelButtonProps): ReactElement {
  const { t } = useTranslation(['models', 'common']);
  const actions = useModelActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = t(`quality.${quality}`);

  function deleteModel(): void {
    setIsConfirming(false);
    actions.delete(quality);
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        size={20}
        color="onSurfaceVariant"
        label={t('label.delete', { name })}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('confirmDelete.title', { name })}
          message={t(isActive ? 'confirmDelete.activeMessage' : 'confirmDelete.message', { size: toMegabytes(bytes) })}
          confirmLabel={t('common:delete')}
          onConfirm={deleteModel}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { marginRight: -SPACING.md } });
