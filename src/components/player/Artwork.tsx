import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WaveformArtwork } from '@/components/ui/WaveformArtwork';
import { useThumbnailUri } from '@/hooks/useThumbnailUri';
import type { Item } from '@/types/item';

export function Artwork({ item }: { item: Item }): ReactElement {
  const uri = useThumbnailUri(item);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {uri ? <Image accessibilityLabel="" source={{ uri }} style={styles.image} /> : <WaveformArtwork seed={item.id} />}
    </View>
  );
}

const styles = StyleSheet.create({ image: { flex: 1 } });
