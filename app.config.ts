import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Dogear',
  slug: 'dogear',
  scheme: 'dogear',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.dogear.mobile' },
  android: { package: 'app.dogear.mobile' },
  plugins: ['expo-router'],
};

export default config;
