import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { Icon } from '@/components/ui/Icon';
import { PressableView } from '@/components/ui/PressableView';
import { playHaptic } from '@/lib/haptics';
import { SPACING, TAB_BAR_HEIGHT, useColors } from '@/theme';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.library', icon: 'albums' },
  { routeName: 'captions', labelKey: 'tabs.captions', icon: 'chatbox-ellipses' },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const openTab = (routeName: string): void => {
    playHaptic('selection');
    navigation.navigate(routeName);
  };
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <PressableView
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => openTab(routeName)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <BaseText variant="label" color={color} align="center" maxFontSizeMultiplier={1.3}>
              {t(labelKey)}
            </BaseText>
          </PressableView>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    minHeight: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.xs,
  },
});
