import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextEditSheet } from '@/components/item/TextEditSheet';
import { Button } from '@/components/ui/Button';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { useCopyText } from '@/hooks/useItemActions';
import { useEditSegment } from '@/hooks/useTranscript';
import { formatTimestamp } from '@/lib/time';
import { SPACING } from '@/theme';
import type { Segment } from '@/types/item';
import { MAX_SEGMENT_LENGTH } from '@/types/notes';

interface SegmentSheetProps {
  itemId: string;
  segment: Segment;
  onClose(): void;
}

/** Corrects or copies one segment. */
export function SegmentSheet({ itemId, segment, onClose }: SegmentSheetProps): ReactElement {
  const { t } = useTranslation('item');
  const editSegment = useEditSegment(itemId, segment.id);
  const copyText = useCopyText();
  const originalText = segment.originalText ?? segment.text;

  const renderDetails = (text: string, setText: (text: string) => void): ReactElement => {
    const isCopied = copyText.isSuccess && copyText.variables === text;
    return (
      <>
        {text !== originalText && (
          <NoticeCard tone="neutral" icon="time-outline" title={t('transcript.original')} message={originalText} />
        )}
        <View style={styles.actions}>
          <Button
            variant="secondary"
            isCompact
            icon={isCopied ? 'checkmark' : 'copy-outline'}
            label={t(isCopied ? 'copied' : 'transcript.copy')}
            onPress={() => copyText.mutate(text)}
          />
          {text !== originalText && (
            <Button
              variant="secondary"
              isCompact
              icon="arrow-undo-outline"
              label={t('transcript.restore')}
              onPress={() => setText(originalText)}
            />
          )}
        </View>
      </>
    );
  };

  return (
    <TextEditSheet
      title={t('transcript.editTitle')}
      label={t('transcript.textAt', { time: formatTimestamp(segment.startMs) })}
      initialText={segment.text}
      maxLength={MAX_SEGMENT_LENGTH}
      renderDetails={renderDetails}
      onSave={editSegment.mutateAsync}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm } });
