import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { MEDIA_COLORS } from '@/theme';

/** Text on top of the picture. It scales less than other text, because the picture does not grow with it. */
export function OverlayText(props: AppTextProps): ReactElement {
  return <AppText variant="label" maxFontSizeMultiplier={1.3} {...props} style={styles.text} />;
}

const styles = StyleSheet.create({ text: { color: MEDIA_COLORS.foreground } });
