import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useImportActions } from '@/hooks/useImportSource';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { RADIUS, SPACING } from '@/theme';

export function SourceButtons(): ReactElement {
  const { t } = useTranslation('import');
  const { browseFiles, browsePhotos } = useImportActions();
  const sharedProps = { variant: 'secondary', isCompact: useIsNarrowWindow(), style: styles.button } as const;
  return (
    <View style={styles.row}>
      <Button {...sharedProps} icon="folder-open-outline" label={t('browseFiles')} onPress={browseFiles} />
      <Button {...sharedProps} icon="images-outline" label={t('fromPhotos')} onPress={browsePhotos} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm, borderRadius: RADIUS.control },
});
