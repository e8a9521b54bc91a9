import { Caveat_700Bold } from '@expo-google-fonts/caveat/700Bold';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppProviders } from '@/components/shell/AppProviders';
import { ErrorScreen } from '@/components/shell/ErrorScreen';
import { ThemeProvider } from '@/components/shell/ThemeProvider';
import { useServicesStartup } from '@/hooks/useServicesStartup';
import { createI18n, selectUiLanguage } from '@/i18n';
import type { Adapters } from '@/types/adapters';

const FONTS = { Caveat_700Bold, NotoSans_400Regular, NotoSans_600SemiBold, ...Ionicons.font };
const routeContext = require.context('../app', true, /\.tsx?$/);

void SplashScreen.preventAutoHideAsync();

/** The whole app. Each entry point renders it with its own adapters. */
export function Root({ adapters }: { adapters: Adapters }): ReactElement | null {
  const [i18n] = useState(() => createI18n(selectUiLanguage(null, adapters.getPreferredLanguages())));
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { services, hasFailed, retry } = useServicesStartup(adapters);
  const isReady = (areFontsLoaded || fontError !== null) && (services !== null || hasFailed);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.fill}>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>
            {services ? (
              <AppProviders services={services}>
                <ExpoRoot context={routeContext} />
              </AppProviders>
            ) : (
              <ErrorScreen onRetry={retry} />
            )}
          </ThemeProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
