import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDirectionStyles } from '@/components/item/directionStyles';
import { GenerationErrorCard } from '@/components/item/GenerationErrorCard';
import { PlaybackChip } from '@/components/player/PlaybackChip';
import { BaseText } from '@/components/ui/BaseText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCopyText } from '@/hooks/useItemActions';
import { useIsQuestionPending, useRetryQuestion } from '@/hooks/useNotes';
import { isRightToLeftText } from '@/lib/textDirection';
import type { ChatExchange } from '@/services/notes/chat';
import { RADIUS, SPACING, useColors } from '@/theme';
import type { AssistantMessage } from '@/types/notes';

const TAIL_RADIUS = 4;

/** A question with its answer, its pending state or its failure. */
export function ExchangeView({ exchange: { question, answer } }: { exchange: ChatExchange }): ReactElement {
  const { t } = useTranslation('chat');
  const colors = useColors();
  const isPending = useIsQuestionPending(question.id);
  const retryQuestion = useRetryQuestion();

  function renderReply(): ReactElement {
    if (answer) return answer.isCovered ? <AnswerBubble answer={answer} /> : <NotCoveredBubble />;
    if (isPending) {
      return (
        <Card role="status" style={styles.reply}>
          <BaseText variant="caption" color="onSurfaceVariant">
            {t('waiting')}
          </BaseText>
          <Skeleton width={190} />
          <Skeleton width={120} />
        </Card>
      );
    }
    return (
      <GenerationErrorCard
        failure={question.failure ?? { code: 'unexpected' }}
        message={t('notAnswered')}
        onRetry={() => retryQuestion.mutate(question)}
      />
    );
  }

  return (
    <>
      <View style={[styles.question, { backgroundColor: colors.primary }]}>
        <BaseText selectable color="onPrimary" style={getDirectionStyles(isRightToLeftText(question.text)).text}>
          {question.text}
        </BaseText>
      </View>
      {renderReply()}
    </>
  );
}

function AnswerBubble({ answer }: { answer: AssistantMessage }): ReactElement {
  const { t } = useTranslation('chat');
  const copyText = useCopyText();
  return (
    <Card style={[styles.reply, styles.answer]}>
      <BaseText selectable style={getDirectionStyles(isRightToLeftText(answer.text)).text}>
        {answer.text}
      </BaseText>
      <View style={styles.actions}>
        <View style={styles.citations}>
          {answer.citationsMs.map((positionMs, index) => (
            <PlaybackChip key={index} positionMs={positionMs} />
          ))}
        </View>
        <IconButton
          icon="copy-outline"
          size={18}
          color="onSurfaceVariant"
          label={t('copy')}
          onPress={() => copyText.mutate(answer.text)}
        />
      </View>
    </Card>
  );
}

function NotCoveredBubble(): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <Card style={[styles.reply, styles.notCovered]}>
      <Icon name="information-circle-outline" color="onSurfaceVariant" />
      <BaseText color="onSurfaceVariant" style={styles.notCoveredText}>
        {t('notCovered')}
      </BaseText>
    </Card>
  );
}

const styles = StyleSheet.create({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: TAIL_RADIUS,
  },
  reply: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderBottomLeftRadius: TAIL_RADIUS,
  },
  answer: { gap: 0, paddingBottom: SPACING.xs },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginRight: -SPACING.md },
  citations: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    rowGap: SPACING.xl,
    paddingVertical: 10,
  },
  notCovered: { flexDirection: 'row', alignItems: 'center' },
  notCoveredText: { flexShrink: 1 },
});
