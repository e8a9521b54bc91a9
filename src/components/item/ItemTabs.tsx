import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AdBanner } from '@/components/ads/AdBanner';
import { QuizTab } from '@/components/quiz/QuizTab';
import { SummaryTab } from '@/components/summary/SummaryTab';
import { TranscriptTab } from '@/components/transcript/TranscriptTab';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsPro } from '@/hooks/useIsPro';
import { useActiveTab, useItemScreen } from '@/hooks/useItemScreen';
import { useOpenChat } from '@/hooks/useOpenChat';
import { ITEM_TABS, type ItemTab } from '@/stores/itemViewStore';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { BottomInset } from './BottomInset';
import { useIsShortWindow } from './useIsShortWindow';

interface ItemTabsProps {
  /** From the route. Either one opens the transcript. */
  startMs?: string;
  initialQuery?: string;
}

export function ItemTabs({ startMs, initialQuery = '' }: ItemTabsProps): ReactElement {
  const { t } = useTranslation(['item', 'chat']);
  const { item, playback, viewStore } = useItemScreen();
  const activeTab = useActiveTab();
  const isPro = useIsPro();
  const openChat = useOpenChat();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isShortWindow = useIsShortWindow();
  const durationMs = item.durationSec * 1000;

  useLayoutEffect(() => {
    const hasPosition = Number.isFinite(Number(startMs));
    if (hasPosition) playback.seekTo(Math.min(Number(startMs), durationMs));
    if (hasPosition || initialQuery !== '')
      viewStore.setState({ chosenTab: 'transcript', transcriptQuery: initialQuery });
  }, [startMs, initialQuery, durationMs, playback, viewStore]);

  const isReadableFailure = item.status === 'failed' && item.transcriptVersion > 0;
  const lacksHeight = isShortWindow && (activeTab === 'transcript' || item.status !== 'ready');
  const startsCompact = activeTab === 'quiz' || isReadableFailure || lacksHeight;
  // Each tab starts with the player size that suits it. The user and scrolling change it from there.
  useLayoutEffect(() => viewStore.setState({ isPlayerCompact: startsCompact }), [activeTab, startsCompact, viewStore]);

  const selectTab = (chosenTab: ItemTab): void => {
    Keyboard.dismiss();
    viewStore.setState({ chosenTab });
  };

  const hasBottomControls = activeTab !== 'quiz' && !isKeyboardVisible;
  return (
    <Screen edges={[]}>
      <View style={styles.tabs}>
        <SegmentedControl
          options={ITEM_TABS.map((tab) => ({ value: tab, label: t(`tabs.${tab}`) }))}
          value={activeTab}
          onChange={selectTab}
        />
      </View>
      <View style={styles.fill}>
        {/* These two stay mounted, so that a pending request and its failure survive a change of tab. */}
        <View style={activeTab === 'summary' ? styles.fill : styles.hidden}>
          <SummaryTab />
        </View>
        <View style={activeTab === 'quiz' ? styles.fill : styles.hidden}>
          <QuizTab />
        </View>
        {activeTab === 'transcript' && <TranscriptTab />}
        {hasBottomControls && !isShortWindow && item.transcriptVersion > 0 && (
          <FloatingButton icon="chatbubble-ellipses" label={t('chat:open')} isLabelVisible onPress={openChat} />
        )}
      </View>
      {hasBottomControls && <AdBanner />}
      <BottomInset color={hasBottomControls && !isPro ? 'surface' : undefined} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  tabs: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
