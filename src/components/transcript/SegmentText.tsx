import { createContext, useContext, type ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { HighlightedText } from '@/components/ui/HighlightedText';
import { listHighlights, type SearchResult } from '@/services/notes/transcriptSearch';

export interface ActiveSearch {
  result: SearchResult;
  matchIndex: number;
}

/**
 * Null without a match. The search bypasses the list's props, so that a keystroke renders only the texts:
 * the list would measure each of its rows again, although a highlight changes no size.
 */
export const ActiveSearchContext = createContext<ActiveSearch | null>(null);

interface SegmentTextProps {
  text: string;
  segmentIndex: number;
  style: StyleProp<TextStyle>;
}

export function SegmentText({ text, segmentIndex, style }: SegmentTextProps): ReactElement {
  const search = useContext(ActiveSearchContext);
  const highlights = search ? listHighlights(search.result, segmentIndex) : [];
  return (
    <HighlightedText
      variant="reading"
      text={text}
      ranges={highlights}
      currentRangeIndex={highlights.findIndex(({ matchIndex }) => matchIndex === search?.matchIndex)}
      style={style}
    />
  );
}
