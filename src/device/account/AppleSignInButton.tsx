import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, useIsDarkTheme } from '@/theme';

/** App Review accepts only Apple's own logo, in black or white. */
export function AppleSignInButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={useIsDarkTheme() ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={RADIUS.control}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ button: { height: CONTROL_HEIGHT } });
