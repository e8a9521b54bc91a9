import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Menu } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useCancelItem } from '@/hooks/useCancelItem';
import { useDeleteItem } from '@/hooks/useDeleteItem';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsPro } from '@/hooks/useIsPro';
import { useMediaUri, useOpenUrl, useRenameItem } from '@/hooks/useItemActions';
import { useItemScreen } from '@/hooks/useItemScreen';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { useUsage } from '@/hooks/useUsage';
import { getChargeMinutes } from '@/lib/time';
import { getSourceUrlAtTime } from '@/services/notes/timestampUrl';
import { CONTROL_HEIGHT, RADIUS, SPACING, useColors, type ColorRole } from '@/theme';
import { isProcessing, MAX_TITLE_LENGTH } from '@/types/item';

import { TextEditSheet } from './TextEditSheet';
import { TranscribeAgainSheet } from './TranscribeAgainSheet';

const MENU_WIDTH = 280;

export function ItemMenu(): ReactElement {
  const { t } = useTranslation(['item', 'common']);
  const { item, playback } = useItemScreen();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const menuWidth = Math.min(MENU_WIDTH * fontScale, width - SPACING.lg);
  const [openView, setOpenView] = useState<'menu' | 'rename' | 'transcribeAgain' | null>(null);
  const closeView = (): void => setOpenView(null);
  const renameItem = useRenameItem(item.id);
  const openUrl = useOpenUrl();
  const cancelItem = useCancelItem();
  const deleteItem = useDeleteItem();
  const goBack = useGoBack();
  const openPaywall = useOpenPaywall();
  const isPro = useIsPro();
  const { minutesLeft } = useUsage();
  const showSnackbar = useShowSnackbar();
  const mediaUri = useMediaUri(item);
  const { sourceUrl } = item;

  function openSource(url: string): void {
    playback.pause();
    openUrl.mutate(getSourceUrlAtTime(url, playback.store.getState().positionMs));
  }

  function confirmTranscribeAgain(): void {
    const requiredMinutes = getChargeMinutes(item.durationSec);
    const openConfirmation = (): void => setOpenView('transcribeAgain');
    // iOS cannot present the sheet while the Paywall is still closing, so an upgrade offers it in a snackbar.
    const offerConfirmation = (): void =>
      showSnackbar({
        text: t('transcribeAgain.unlocked'),
        action: { label: t('menu.transcribeAgain'), onPress: openConfirmation },
      });

    if (mediaUri === null) showSnackbar({ text: t('transcribeAgain.needsMedia') });
    else if (isPro || requiredMinutes <= minutesLeft) openConfirmation();
    else openPaywall({ kind: 'minutes', requiredMinutes }, offerConfirmation);
  }

  function deleteAndLeave(): void {
    goBack();
    deleteItem(item.id);
  }

  function renderAction(icon: IconName, title: string, runAction: () => void, color?: ColorRole): ReactElement {
    const closeAndRun = (): void => {
      closeView();
      runAction();
    };
    return <ListRow icon={icon} title={title} color={color} trailingIcon={null} onPress={closeAndRun} />;
  }

  const menuButton = (
    <IconButton icon="ellipsis-horizontal" label={t('menu.open')} onPress={() => setOpenView('menu')} />
  );

  // Paper's Menu moves the focus to its anchor when it mounts closed, so it is mounted only while open.
  return (
    <>
      {openView === 'menu' ? (
        <Menu
          visible
          onDismiss={closeView}
          // Paper's own position is in window coordinates, which is wrong when the app does not fill the window.
          style={{ top: insets.top + CONTROL_HEIGHT, left: 'auto', right: insets.right + SPACING.sm }}
          overlayAccessibilityLabel={t('common:close')}
          anchor={menuButton}
          contentStyle={[
            styles.menu,
            { width: menuWidth, backgroundColor: colors.surface, borderColor: colors.outlineVariant },
          ]}
        >
          {renderAction('create-outline', t('menu.rename'), () => setOpenView('rename'))}
          {sourceUrl !== null && renderAction('open-outline', t('menu.openSource'), () => openSource(sourceUrl))}
          {isProcessing(item) && renderAction('stop-circle-outline', t('menu.cancel'), () => cancelItem(item.id))}
          {!isProcessing(item) &&
            item.transcriptVersion > 0 &&
            renderAction('refresh-outline', t('menu.transcribeAgain'), confirmTranscribeAgain)}
          {renderAction('trash-outline', t('common:delete'), deleteAndLeave, 'error')}
        </Menu>
      ) : (
        menuButton
      )}
      {openView === 'rename' && (
        <TextEditSheet
          title={t('menu.rename')}
          label={t('edit.titleLabel')}
          initialText={item.title}
          maxLength={MAX_TITLE_LENGTH}
          onSave={renameItem.mutateAsync}
          onClose={closeView}
        />
      )}
      {openView === 'transcribeAgain' && <TranscribeAgainSheet item={item} onClose={closeView} />}
    </>
  );
}

const styles = StyleSheet.create({
  menu: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
