import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ScreenErrorBoundary } from '@/components/shell/ScreenErrorBoundary';
import { SnackbarHost } from '@/components/shell/SnackbarHost';
import { useUser } from '@/hooks/useUser';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  const isSignedIn = useUser() !== null;
  return (
    <>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="item/[id]" />
          <Stack.Screen name="storage" />
          <Stack.Screen name="import" options={{ presentation: 'transparentModal', animation: 'fade' }} />
          <Stack.Screen name="photos" options={{ presentation: 'modal' }} />
          <Stack.Screen name="paywall" options={{ presentation: 'modal' }} />
        </Stack.Protected>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="auth/email" />
        <Stack.Screen name="auth/verify" />
      </Stack>
      <SnackbarHost />
    </>
  );
}
