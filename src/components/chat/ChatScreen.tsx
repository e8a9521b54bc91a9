import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { BottomInset } from '@/components/item/BottomInset';
import { TabEmptyState } from '@/components/item/TabEmptyState';
import { TabScrollView } from '@/components/item/TabScrollView';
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
  const latestExchangeOffset = useRef(0);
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

  // An answer that is taller than the list is read from its start. A shorter one stops at the end of the content.
  const scrollToLatest = (): void => scrollRef.current?.scrollTo({ y: latestExchangeOffset.current, animated: false });
  const trackLatestExchange = ({ nativeEvent }: LayoutChangeEvent): void => {
    latestExchangeOffset.current = nativeEvent.layout.y;
    scrollToLatest();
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
          <TabEmptyState icon="chatbubbles-outline" title={t('empty.title')} message={t('empty.message')}>
            <SuggestionList suggestions={suggestions} onSelect={sendQuestion.mutate} />
          </TabEmptyState>
        )}
        <View role="log" style={styles.messages}>
          {exchanges?.map((exchange, index) => (
            <View
              key={exchange.question.id}
              onLayout={index === exchanges.length - 1 ? trackLatestExchange : undefined}
              style={styles.messages}
            >
              <ExchangeView exchange={exchange} />
            </View>
          ))}
        </View>
      </TabScrollView>
      {hasMessages && isOnline && <SuggestionChips suggestions={suggestions} onSelect={sendQuestion.mutate} />}
      <View style={styles.footer}>
        {sendQuestion.error && (
          <ErrorCard
            failure={toFailure(sendQuestion.error)}
            onRetry={() => sendQuestion.mutate(sendQuestion.variables)}
          />
        )}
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
