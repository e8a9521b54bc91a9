import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';

import type { TextRange } from '@/lib/searchText';
import { useColors } from '@/theme';

import { BaseText, type BaseTextProps } from './BaseText';

interface HighlightedTextProps extends Omit<BaseTextProps, 'children'> {
  text: string;
  /** Sorted and not overlapping. */
  ranges: readonly TextRange[];
  /** This range stands out from the others. */
  currentRangeIndex?: number;
}

export function HighlightedText({ text, ranges, currentRangeIndex, ...textProps }: HighlightedTextProps): ReactElement {
  const colors = useColors();
  const matchStyle = { backgroundColor: colors.highlight, color: colors.onSurface };
  const currentStyle = { backgroundColor: colors.primary, color: colors.onPrimary };
  return (
    <BaseText {...textProps}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text testID="search-match" style={index === currentRangeIndex ? currentStyle : matchStyle}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </BaseText>
  );
}
