import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { BaseText } from '@/components/ui/BaseText';
import { PressableView } from '@/components/ui/PressableView';
import { useSnackbarStore } from '@/hooks/useSnackbar';
import { SPACING, TAB_BAR_HEIGHT, TOUCH_TARGET_SIZE } from '@/theme';

const DURATION_MS = { plain: 3000, withAction: 6000 };

export function SnackbarHost(): ReactElement | null {
  const { message, messageCount, pressAction, expireMessage } = useStore(useSnackbarStore());
  if (!message) return null;
  return (
    <Snackbar
      key={messageCount}
      visible
      duration={message.action ? DURATION_MS.withAction : DURATION_MS.plain}
      onDismiss={expireMessage}
      wrapperStyle={styles.wrapper}
    >
      <View style={styles.row}>
        <BaseText color="inverseOnSurface" numberOfLines={3} style={styles.text}>
          {message.text}
        </BaseText>
        {message.action && (
          <PressableView onPress={pressAction} style={styles.action}>
            <BaseText variant="bodyStrong" color="inversePrimary">
              {message.action.label}
            </BaseText>
          </PressableView>
        )}
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: TAB_BAR_HEIGHT, paddingHorizontal: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  action: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -SPACING.md,
    justifyContent: 'center',
  },
});
