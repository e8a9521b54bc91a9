import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { useCardStyle } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { NotesIllustration } from '@/components/ui/NotesIllustration';
import { PressableView } from '@/components/ui/PressableView';
import { useImportActions } from '@/hooks/useImportSource';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { LibraryNotices } from './LibraryNotices';

/** On a lower screen, or with large text, the illustration would push the three ways to start out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 700;

export function EmptyLibrary(): ReactElement {
  const { t } = useTranslation(['library', 'import']);
  const { openImport, browseFiles, browsePhotos } = useImportActions();
  const { height, fontScale } = useWindowDimensions();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <LibraryNotices />
      <View style={styles.center}>
        <EmptyState
          title={t('empty.title')}
          illustration={height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION && <NotesIllustration width={height / 3} />}
        >
          <View style={styles.tiles}>
            <SourceTile
              icon="link-outline"
              label={t('empty.link')}
              onPress={() => openImport({ kind: 'text', text: '' })}
            />
            <SourceTile icon="folder-open-outline" label={t('import:browseFiles')} onPress={browseFiles} />
            <SourceTile icon="images-outline" label={t('import:fromPhotos')} onPress={browsePhotos} />
          </View>
        </EmptyState>
      </View>
    </ScrollView>
  );
}

function SourceTile({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <PressableView onPress={onPress} style={[useCardStyle(), styles.tile, { flexBasis: 80 * fontScale }]}>
      <IconTile icon={icon} />
      <BaseText variant="captionStrong" align="center">
        {label}
      </BaseText>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: FLOATING_BUTTON_CLEARANCE - SPACING.xxl },
  center: { flexGrow: 1, justifyContent: 'center' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, alignItems: 'center', gap: SPACING.sm, paddingHorizontal: 6, paddingVertical: 14 },
});
