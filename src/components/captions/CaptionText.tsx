import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { getDirectionStyles } from '@/components/item/directionStyles';
import { BaseText } from '@/components/ui/BaseText';
import { isRightToLeftText } from '@/lib/textDirection';
import { MEDIA_COLORS } from '@/theme';

interface CaptionTextProps {
  original: string;
  /** When it is null, `original` takes its position. */
  translation: string | null;
  isDimmed?: boolean;
}

/** One caption on a dark surface: the translation, with the spoken words above it. */
export function CaptionText({ original, translation, isDimmed = false }: CaptionTextProps): ReactElement {
  const mainText = translation ?? original;
  return (
    <View style={isDimmed && styles.dimmed}>
      {translation !== null && (
        <BaseText variant="caption" style={[styles.original, getDirectionStyle(original)]}>
          {original}
        </BaseText>
      )}
      <BaseText variant="readingStrong" style={[styles.main, getDirectionStyle(mainText)]}>
        {mainText}
      </BaseText>
    </View>
  );
}

function getDirectionStyle(text: string): TextStyle {
  return getDirectionStyles(isRightToLeftText(text)).text;
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.65 },
  original: { color: MEDIA_COLORS.foregroundVariant },
  main: { color: MEDIA_COLORS.foreground, fontSize: 17 },
});
