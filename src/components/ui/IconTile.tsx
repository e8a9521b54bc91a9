import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { getToneColors, type Tone } from './StatusChip';

export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const colors = useColors();
  const { content, background } = getToneColors(tone);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
