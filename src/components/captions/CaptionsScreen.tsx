import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { useCaptionStartRequest, useCaptionState, useStartCaptions, useTrialEndPaywall } from '@/hooks/useCaptions';
import { useServices } from '@/hooks/useServices';
import { useRefreshUsageOnFocus } from '@/hooks/useUsage';
import type { CaptionSource } from '@/services/captions/captionState';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { CaptionButton } from './CaptionButton';
import { CaptionExample } from './CaptionExample';
import { CaptionFeed } from './CaptionFeed';
import { CaptionNotice, useNoticeKind } from './CaptionNotice';
import { CaptionOptionsCard } from './CaptionOptionsCard';
import { PermissionSheet } from './PermissionSheet';
import { PrivacyNote } from './PrivacyNote';

const SOURCES = ['apps', 'microphone'] as const;
/** On a shorter screen the example would push the language and the trial time out of sight. */
const MIN_HEIGHT_FOR_EXAMPLE = 640;

export function CaptionsScreen(): ReactElement {
  const { t } = useTranslation(['captions', 'common']);
  const { adapters, captions } = useServices();
  const hasOverlay = adapters.captionOverlay !== null;
  const [source, setSource] = useState<CaptionSource>(hasOverlay ? 'apps' : 'microphone');
  const isRunning = useCaptionState((state) => state.status === 'running');
  const hasFeed = useCaptionState((state) => state.status === 'running' || state.lines.length > 0);
  const noticeKind = useNoticeKind();
  const isIntroduction = !hasFeed && noticeKind === null;
  const hasRoomForExample = useWindowDimensions().height >= MIN_HEIGHT_FOR_EXAMPLE;
  const startCaptions = useStartCaptions();
  const { requestStart, missingPermissions, closeExplainer } = useCaptionStartRequest();
  useRefreshUsageOnFocus();
  useTrialEndPaywall();

  function selectSource(nextSource: CaptionSource): void {
    if (nextSource === source) return;
    captions.reset();
    setSource(nextSource);
  }

  function switchToMicrophone(): void {
    selectSource('microphone');
    requestStart('microphone');
  }

  function continueFromExplainer(): void {
    closeExplainer();
    startCaptions(source);
  }

  return (
    <Screen edges={['top']}>
      <TabHeader title={t('common:tabs.captions')} />
      {/* The key returns the content to its top, where the feed and the notice are, when either appears. */}
      <ScrollView key={isRunning ? 'running' : noticeKind} contentContainerStyle={styles.content}>
        {isIntroduction && <BaseText color="onSurfaceVariant">{t(`subtitle.${source}`)}</BaseText>}
        {noticeKind && <CaptionNotice kind={noticeKind} onUseMicrophone={switchToMicrophone} />}
        {hasFeed ? <CaptionFeed /> : hasRoomForExample && <CaptionExample source={source} />}
        {hasOverlay && !isRunning && (
          <SegmentedControl
            options={SOURCES.map((value) => ({ value, label: t(`sources.${value}`) }))}
            value={source}
            onChange={selectSource}
          />
        )}
        <CaptionOptionsCard />
        {!hasFeed && <PrivacyNote />}
      </ScrollView>
      <View style={styles.footer}>
        <CaptionButton onStart={() => requestStart(source)} />
      </View>
      {missingPermissions.length > 0 && (
        <PermissionSheet
          source={source}
          missingPermissions={missingPermissions}
          onContinue={continueFromExplainer}
          onClose={closeExplainer}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
