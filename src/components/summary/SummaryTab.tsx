import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GenerationErrorCard } from '@/components/item/GenerationErrorCard';
import { LanguageButton } from '@/components/item/LanguageButton';
import { TabEmptyState } from '@/components/item/TabEmptyState';
import { TabScrollView } from '@/components/item/TabScrollView';
import { useIsShortWindow } from '@/components/item/useIsShortWindow';
import { useCompactPlayerOnScroll } from '@/components/player/useCompactPlayerOnScroll';
import { Button } from '@/components/ui/Button';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { useItemScreen, useSelectedSummary } from '@/hooks/useItemScreen';
import { useCreateSummary } from '@/hooks/useNotes';
import { toFailure } from '@/lib/appError';
import { isSummaryOutdated } from '@/services/notes/summaries';
import { SPACING } from '@/theme';

import { SummaryCard } from './SummaryCard';
import { SummarySkeleton } from './SummarySkeleton';

export function SummaryTab(): ReactElement {
  const { t } = useTranslation('item');
  const { item, viewStore } = useItemScreen();
  const { summaries, lang, summary } = useSelectedSummary();
  const createSummary = useCreateSummary(item.id);
  const isShortWindow = useIsShortWindow();
  const handleScroll = useCompactPlayerOnScroll();

  const savedLangs = summaries?.map((saved) => saved.lang) ?? [];
  const request = createSummary.variables?.lang === lang ? createSummary : null;
  const isWriting = Boolean(request?.isPending) || item.status === 'summarizing';
  const isOutdated = summary !== null && isSummaryOutdated(summary, item);
  // An outdated summary needs the new transcript, not a different selection from the same one.
  const writeSummary = (): void => createSummary.mutate({ lang, regenerate: summary !== null && !isOutdated });

  function selectLang(chosenLang: string): void {
    viewStore.setState({ chosenLang });
    if (!savedLangs.includes(chosenLang)) createSummary.mutate({ lang: chosenLang, regenerate: false });
  }

  function renderContent(): ReactElement | null {
    if (summary) return <SummaryCard title={item.title} summary={summary} />;
    if (isWriting || !summaries) return <SummarySkeleton />;
    if (request?.error) return null;
    if (item.status !== 'ready') {
      return (
        <TabEmptyState
          icon="reader-outline"
          title={t('summary.waitingTitle')}
          message={t(item.status === 'failed' ? 'summary.afterRetry' : 'summary.afterTranscript')}
        />
      );
    }
    return (
      <TabEmptyState icon="reader-outline" title={t('summary.waitingTitle')}>
        <Button label={t('summary.write')} onPress={writeSummary} />
      </TabEmptyState>
    );
  }

  return (
    <TabScrollView onScroll={handleScroll} contentContainerStyle={!isShortWindow && styles.aboveFloatingButton}>
      {(item.status === 'ready' || savedLangs.length > 0) && (
        <View style={styles.toolbar}>
          <LanguageButton title={t('summary.language')} lang={lang} savedLangs={savedLangs} onSelect={selectLang} />
          {summary && (
            <Button
              variant="secondary"
              isCompact
              icon="refresh"
              label={t(isWriting ? 'summary.regenerating' : 'summary.regenerate')}
              isLoading={isWriting}
              onPress={writeSummary}
            />
          )}
        </View>
      )}
      {request?.error && (
        <GenerationErrorCard
          failure={toFailure(request.error)}
          message={summary ? t('summary.oldKept') : undefined}
          onRetry={writeSummary}
          onSelectLang={selectLang}
        />
      )}
      {isOutdated && !isWriting && !request?.error && (
        <NoticeCard
          tone="warning"
          icon="time-outline"
          title={t('summary.outdatedTitle')}
          message={t('summary.outdatedMessage')}
        />
      )}
      {renderContent()}
    </TabScrollView>
  );
}

const styles = StyleSheet.create({
  aboveFloatingButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
});
