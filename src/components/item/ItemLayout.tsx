import { useFocusEffect, useSegments } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Player } from '@/components/player/Player';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useItem } from '@/hooks/useItem';
import { ItemScreenContext, useCreateItemScreen } from '@/hooks/useItemScreen';
import { useOpenChat } from '@/hooks/useOpenChat';
import { usePaywallOnRefusedCharge } from '@/hooks/usePaywallOnRefusedCharge';
import { SCREEN_MARGIN, SPACING } from '@/theme';
import type { Item } from '@/types/item';

import { DeletedItemScreen } from './DeletedItemScreen';
import { ExportButton } from './ExportButton';
import { ItemMenu } from './ItemMenu';
import { ItemStatusCard } from './ItemStatusCard';
import { useIsShortWindow } from './useIsShortWindow';

/** The header and the player, which stay mounted while `children` changes between the tabs and the chat. */
export function ItemLayout({ itemId, children }: { itemId: string; children: ReactNode }): ReactElement {
  const item = useItem(itemId);
  if (!item) return <DeletedItemScreen />;
  return (
    <ItemFrame key={item.id} item={item}>
      {children}
    </ItemFrame>
  );
}

function ItemFrame({ item, children }: { item: Item; children: ReactNode }): ReactElement {
  const { t } = useTranslation('chat');
  const itemScreen = useCreateItemScreen(item);
  const isChatOpen = useSegments().at(-1) === 'chat';
  const isShortWindow = useIsShortWindow();
  const hasTranscript = item.transcriptVersion > 0;
  const { playback } = itemScreen;
  // A screen on top, such as the Paywall or another item, leaves this one mounted and its controls out of reach.
  useFocusEffect(useCallback(() => playback.pause, [playback]));
  usePaywallOnRefusedCharge(item);

  return (
    <ItemScreenContext value={itemScreen}>
      <Screen edges={['top']}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {isChatOpen ? (
            <ScreenHeader title={t('title')} />
          ) : (
            <ScreenHeader title={item.title}>
              {hasTranscript && isShortWindow && <HeaderChatButton />}
              {hasTranscript && <ExportButton />}
              <ItemMenu />
            </ScreenHeader>
          )}
          <View style={styles.top}>
            {!isChatOpen && <ItemStatusCard />}
            <Player />
          </View>
          <View style={styles.fill}>{children}</View>
        </KeyboardAvoidingView>
      </Screen>
    </ItemScreenContext>
  );
}

/** In a short window a floating button would cover much of the text. */
function HeaderChatButton(): ReactElement {
  const { t } = useTranslation('chat');
  const openChat = useOpenChat();
  return <IconButton icon="chatbubble-ellipses" color="primary" label={t('open')} onPress={openChat} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
