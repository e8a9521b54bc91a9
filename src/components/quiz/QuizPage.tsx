import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TabScrollView } from '@/components/item/TabScrollView';
import { useIsShortWindow } from '@/components/item/useIsShortWindow';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useOpenChat } from '@/hooks/useOpenChat';
import { CONTROL_HEIGHT, RADIUS, SCREEN_MARGIN, SPACING, useColors } from '@/theme';

/** Scrolling content above the page's main action and the way to the chat, which a short window has in its header. */
export function QuizPage({ action, children }: { action: ButtonProps; children: ReactNode }): ReactElement {
  const { t } = useTranslation('chat');
  const colors = useColors();
  const openChat = useOpenChat();
  const isShortWindow = useIsShortWindow();
  return (
    <>
      <TabScrollView>{children}</TabScrollView>
      <View style={styles.footer}>
        <Button {...action} style={styles.action} />
        {!isShortWindow && (
          <IconButton
            icon="chatbubble-ellipses"
            color="primary"
            label={t('open')}
            onPress={openChat}
            style={[styles.chat, { backgroundColor: colors.primaryContainer }]}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  action: { flex: 1 },
  chat: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT, borderRadius: RADIUS.control },
});
