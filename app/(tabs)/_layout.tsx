import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { ScreenErrorBoundary } from '@/components/shell/ScreenErrorBoundary';
import { TabBar } from '@/components/shell/TabBar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="captions" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
