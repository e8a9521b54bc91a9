import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppLogo } from '@/components/ui/AppLogo';
import { BaseText } from '@/components/ui/BaseText';
import { Button } from '@/components/ui/Button';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { IconButton } from '@/components/ui/IconButton';
import { NotesIllustration } from '@/components/ui/NotesIllustration';
import { Screen } from '@/components/ui/Screen';
import { useProviderNames, useSignIn, type SignInMethod } from '@/hooks/useAuth';
import { useAccountDeletionStatus } from '@/hooks/useDataDeletion';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUser } from '@/hooks/useUser';
import { hasErrorCode, toFailure } from '@/lib/appError';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { DeletionNotice } from './DeletionNotice';
import { LegalLinks } from './LegalLinks';
import { LibraryRedirect } from './LibraryRedirect';
import { SignInMethodButton } from './SignInMethodButton';

/** The illustration takes the height that the rest of the screen leaves, and is hidden below `minWidth`. */
const ILLUSTRATION = { minWidth: 130, maxWidth: 300, aspectRatio: 1.2, otherContentHeight: 530, noticeHeight: 110 };

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const router = useRouter();
  const goBack = useGoBack();
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // The layout is that of the user who opened the screen, so that it does not change before the Library opens.
  const [currentUser] = useState(useUser());
  const isOnline = useIsOnline();
  const providerNames = useProviderNames();
  const pendingStatus = useAccountDeletionStatus();
  const signIn = useSignIn();

  const isSignedIn = signIn.data === 'signedIn';
  const deletionStatus = signIn.data === 'accountDeleted' ? 'deleted' : pendingStatus;
  const error = hasErrorCode(signIn.error, 'cancelled') ? null : signIn.error;
  const failure = error ? toFailure(error) : !isOnline && !deletionStatus ? ({ code: 'offline' } as const) : null;
  const noticeCount = [failure, deletionStatus].filter(Boolean).length;
  const usedHeight = (ILLUSTRATION.otherContentHeight + noticeCount * ILLUSTRATION.noticeHeight) * fontScale;
  const freeHeight = height - insets.top - insets.bottom - usedHeight;
  const illustrationWidth = Math.min(ILLUSTRATION.maxWidth, freeHeight * ILLUSTRATION.aspectRatio);
  const hasIllustration = illustrationWidth >= ILLUSTRATION.minWidth;

  const renderMethod = (method: SignInMethod): ReactElement => (
    <SignInMethodButton
      key={method}
      method={method}
      isLoading={signIn.variables === method && (signIn.isPending || isSignedIn)}
      onPress={() => !signIn.isPending && signIn.mutate(method)}
    />
  );

  return (
    <Screen>
      {isSignedIn && <LibraryRedirect />}
      {currentUser && <IconButton icon="chevron-back" label={t('common:back')} onPress={goBack} style={styles.back} />}
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <View style={styles.brand}>
            <AppLogo size={48} />
            <BaseText role="heading" variant="display" style={styles.name}>
              Dogear
            </BaseText>
          </View>
          {hasIllustration && <NotesIllustration width={illustrationWidth} />}
          <BaseText variant={hasIllustration ? 'title' : 'readingStrong'} align="center" style={styles.tagline}>
            {t(!currentUser ? 'signIn.tagline' : currentUser.isGuest ? 'signIn.guestTagline' : 'signIn.expiredTagline')}
          </BaseText>
        </View>
        <View style={styles.methods}>
          {deletionStatus && <DeletionNotice status={deletionStatus} />}
          {failure && (
            <ErrorCard failure={failure} message={failure.code === 'offline' ? t('signIn.offline') : undefined} />
          )}
          {providerNames.map(renderMethod)}
          <Button
            label={t('signIn.email')}
            variant="secondary"
            icon="mail-outline"
            onPress={() => router.push('/auth/email')}
          />
          {!currentUser && renderMethod('guest')}
        </View>
        <BaseText variant="caption" color="onSurfaceVariant" align="center" style={styles.privacyNote}>
          {t('signIn.privacyNote')}
        </BaseText>
        <LegalLinks />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  back: { marginLeft: SPACING.sm, marginTop: SPACING.xs },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg, paddingVertical: SPACING.xl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { fontSize: 52, lineHeight: 64, paddingRight: SPACING.sm },
  tagline: { maxWidth: 310 },
  methods: { gap: 10 },
  privacyNote: { alignSelf: 'center', maxWidth: 290, marginTop: SPACING.sm },
});
