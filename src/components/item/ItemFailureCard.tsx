import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { Button } from '@/components/ui/Button';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { IconButton } from '@/components/ui/IconButton';
import { useCancelItem } from '@/hooks/useCancelItem';
import { useFailureText } from '@/hooks/useFailureText';
import { useImportActions } from '@/hooks/useImportSource';
import { useRetryItem } from '@/hooks/useRetryItem';
import { RADIUS, SPACING, useColors } from '@/theme';
import { needsTranscript, type Item } from '@/types/item';

import { needsUserAction } from './needsUserAction';
import { RestoreChargeButton } from './RestoreChargeButton';

/** Says why processing stopped and what is safe, which depends on the step that failed. It collapses to make room for reading. */
export function ItemFailureCard({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation(['item', 'common']);
  const { browseFiles } = useImportActions();
  const retryItem = useRetryItem();
  const cancelItem = useCancelItem();
  const failure = item.failure ?? { code: 'unexpected' };
  const { title, message: generalMessage } = useFailureText()(failure);
  const colors = useColors();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const retry = (): void => retryItem(item.id);

  function getMessage(): string {
    if (item.isTranscribingAgain) return t('failure.oldTranscriptKept');
    if (item.transcriptVersion > 0) {
      if (needsUserAction(failure)) return `${t('failure.transcriptSaved')} ${generalMessage}`;
      return `${t('failure.transcriptSaved')} ${t(failure.code === 'offline' ? 'failure.connectForSummary' : 'failure.retryForSummary')}`;
    }
    if (failure.code === 'media_missing') return t('failure.importAgain');
    if (failure.code === 'offline') return t('failure.connectToContinue');
    return generalMessage;
  }

  if (isCollapsed) {
    return (
      <View style={[styles.bar, { backgroundColor: colors.errorContainer }]}>
        <BaseText variant="bodyStrong" numberOfLines={1} style={styles.title}>
          {title}
        </BaseText>
        <IconButton icon="refresh" size={20} color="error" label={t('common:retry')} onPress={retry} />
        <IconButton icon="chevron-down" size={20} label={t('failure.expand')} onPress={() => setIsCollapsed(false)} />
      </View>
    );
  }

  const canImportInstead = failure.code === 'link_unavailable' || failure.code === 'media_missing';
  const isChargeLost = failure.code === 'charge_required' && !needsTranscript(item);
  return (
    <ErrorCard
      failure={failure}
      message={getMessage()}
      onRetry={isChargeLost ? undefined : retry}
      cornerAction={
        item.transcriptVersion > 0 && (
          <IconButton icon="chevron-up" size={20} label={t('failure.collapse')} onPress={() => setIsCollapsed(true)} />
        )
      }
    >
      {isChargeLost && <RestoreChargeButton onRetry={retry} />}
      {item.isTranscribingAgain && (
        <Button variant="secondary" label={t('failure.keepOld')} onPress={() => cancelItem(item.id)} />
      )}
      {!item.isTranscribingAgain && canImportInstead && (
        <Button variant="secondary" icon="document-outline" label={t('failure.importFile')} onPress={browseFiles} />
      )}
    </ErrorCard>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg, borderRadius: RADIUS.control },
  title: { flex: 1 },
});
