import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { BaseText } from '@/components/ui/BaseText';
import { HighlightedHeading } from '@/components/ui/HighlightedHeading';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useLeaveAuthPage } from '@/hooks/useAuth';
import { CONTROL_HEIGHT, SCREEN_MARGIN, SPACING } from '@/theme';

import { EnvelopeIllustration } from './EnvelopeIllustration';

const MIN_HEIGHT_WITH_ILLUSTRATION = 640;
/** Keeps a field's error text and the button below it above the keyboard. */
const KEYBOARD_OFFSET = 2 * CONTROL_HEIGHT;

interface AuthPageProps {
  title: string;
  message: string;
  /** Stands on its own line after `message`, so that a typing error is easy to see. */
  email?: string;
  children: ReactNode;
}

/** The layout of each step of an email sign-in. */
export function AuthPage({ title, message, email, children }: AuthPageProps): ReactElement {
  const { t } = useTranslation();
  const leavePage = useLeaveAuthPage();
  const { height, fontScale } = useWindowDimensions();
  return (
    <Screen>
      <IconButton icon="chevron-back" label={t('back')} onPress={leavePage} style={styles.back} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.introduction}>
          {height / fontScale >= MIN_HEIGHT_WITH_ILLUSTRATION && <EnvelopeIllustration />}
          <HighlightedHeading isCentered>{title}</HighlightedHeading>
          <BaseText aria-live="polite" color="onSurfaceVariant" align="center" style={styles.message}>
            {message}
          </BaseText>
          {email && (
            <BaseText variant="bodyStrong" align="center">
              {email}
            </BaseText>
          )}
        </View>
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  back: { marginLeft: SPACING.sm, marginTop: SPACING.xs },
  content: { gap: SPACING.md, padding: SCREEN_MARGIN, paddingTop: SPACING.sm },
  introduction: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
  message: { maxWidth: 300 },
});
