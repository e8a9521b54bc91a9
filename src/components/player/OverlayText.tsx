import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BaseText, type BaseTextProps } from '@/components/ui/BaseText';
import { MEDIA_COLORS } from '@/theme';

/** Text on top of the picture. It scales less than other text, because the picture does not grow with it. */
export function OverlayText(props: BaseTextProps): ReactElement {
  return <BaseText variant="label" maxFontSizeMultiplier={1.3} {...props} style={styles.text} />;
}

const styles = StyleSheet.create({ text: { color: MEDIA_COLORS.foreground } });
