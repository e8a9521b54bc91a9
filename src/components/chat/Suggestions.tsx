import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { ChatSuggestion } from '@/hooks/useChatSuggestions';
import { SCREEN_MARGIN, SPACING } from '@/theme';

const MAX_LIST_LENGTH = 4;

interface SuggestionsProps {
  suggestions: ChatSuggestion[];
  onSelect(question: string): void;
}

/** Whole questions, for an empty chat. */
export function SuggestionList({ suggestions, onSelect }: SuggestionsProps): ReactElement | null {
  const { t } = useTranslation('chat');
  if (suggestions.length === 0) return null;
  return (
    <View role="group" aria-label={t('suggestions.title')}>
      <ListCard>
        {suggestions.slice(0, MAX_LIST_LENGTH).map(({ question }) => (
          <ListRow
            key={question}
            title={question}
            trailingIcon="arrow-up-circle-outline"
            onPress={() => onSelect(question)}
          />
        ))}
      </ListCard>
    </View>
  );
}

/** One scrolling row of topics, above the input. */
export function SuggestionChips({ suggestions, onSelect }: SuggestionsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chips}
      contentContainerStyle={styles.chipRow}
    >
      {suggestions.map(({ topic, question }) => (
        <Button key={question} variant="secondary" isCompact label={topic} onPress={() => onSelect(question)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 0, flexShrink: 0 },
  chipRow: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
