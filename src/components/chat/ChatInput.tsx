import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useItemScreen } from '@/hooks/useItemScreen';
import { SPACING, useColors } from '@/theme';
import { MAX_CHAT_MESSAGE_LENGTH } from '@/types/notes';

export function ChatInput({ onSend }: { onSend(text: string): void }): ReactElement {
  const { t } = useTranslation(['chat', 'item']);
  const colors = useColors();
  const { viewStore } = useItemScreen();
  const text = useStore(viewStore, (state) => state.chatDraft);
  const setText = (chatDraft: string): void => viewStore.setState({ chatDraft });
  const { length } = text.trim();
  const isTooLong = length > MAX_CHAT_MESSAGE_LENGTH;
  const canSend = length > 0 && !isTooLong;

  function sendText(): void {
    if (!canSend) return;
    onSend(text);
    setText('');
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          label={t('input')}
          placeholder={t('input')}
          enterKeyHint="send"
          submitBehavior="submit"
          value={text}
          errorText={isTooLong ? t('item:edit.tooLong', { maxLength: MAX_CHAT_MESSAGE_LENGTH }) : undefined}
          onChangeText={setText}
          onSubmitEditing={sendText}
        />
      </View>
      <IconButton
        icon="arrow-up"
        color="onPrimary"
        label={t('send')}
        isDisabled={!canSend}
        onPress={sendText}
        style={[styles.send, { backgroundColor: colors.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
  send: { width: 48, height: 48 },
});
