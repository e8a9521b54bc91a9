import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { BottomInset } from '@/components/item/BottomInset';
import { TabScrollView } from '@/components/item/TabScrollView';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { Screen } from '@/components/ui/Screen';
import { useChatSuggestions } from '@/hooks/useChatSuggestions';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useItemScreen } from '@/hooks/useItemScreen';
import { useChatExchanges, useSendQuestion } from '@/hooks/useNotes';
import { toFailure } from '@/lib/appError';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { ChatInput } from './ChatInput';
import { ExchangeView } from './ExchangeView';
import { SuggestionChips, SuggestionList } from './Suggestions';

export function ChatScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const { item, viewStore } = useItemScreen();
  const scrollRef = useRef<ScrollView>(null);
  const isOnline = useIsOnline();
  const exchanges = useChatExchanges(item.id);
  const sendQuestion = useSendQuestion(item.id);
  const suggestions = useChatSuggestions().filter(
    (suggestion) => !exchanges?.some(({ question }) => question.text === suggestion.question),
  );
  const hasMessages = exchanges !== undefined && exchanges.length > 0;

  useEffect(() => {
    const { isPlayerCompact } = viewStore.getState();
    viewStore.setState({ isPlayerCompact: true });
    return () => viewStore.setState({ isPlayerCompact });
  }, [viewStore]);

  // It runs for a new message, and when the keyboard or a taller input changes the height of the list.
  const scrollToLatest = (): void => {
    if (hasMessages) scrollRef.current?.scrollToEnd({ animated: false });
  };

  return (
    <Screen edges={[]}>
      <TabScrollView
        ref={scrollRef}
        keyboardDismissMode="interactive"
        onContentSizeChange={scrollToLatest}
        onLayout={scrollToLatest}
      >
        {exchanges?.length === 0 && (
          <EmptyState icon="chatbubbles-outline" title={t('empty.title')} message={t('empty.message')}>
            <SuggestionList suggestions={suggestions} onSelect={sendQuestion.mutate} />
          </EmptyState>
        )}
        <View role="log" style={styles.messages}>
          {exchanges?.map((exchange) => (
            <ExchangeView key={exchange.question.id} exchange={exchange} />
          ))}
        </View>
        {sendQuestion.error && (
          <ErrorCard
            failure={toFailure(sendQuestion.error)}
            onRetry={() => sendQuestion.mutate(sendQuestion.variables)}
          />
        )}
      </TabScrollView>
      {hasMessages && isOnline && <SuggestionChips suggestions={suggestions} onSelect={sendQuestion.mutate} />}
      <View style={styles.footer}>
        {!isOnline && <NoticeCard tone="warning" icon="cloud-offline-outline" message={t('offline')} />}
        <ChatInput onSend={sendQuestion.mutate} />
      </View>
      <BottomInset />
    </Screen>
  );
}

const styles = StyleSheet.create({
  messages: { gap: SPACING.md },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
