import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { toFailure } from '@/lib/appError';
import { collapseWhitespace } from '@/lib/text';

interface TextEditSheetProps {
  title: string;
  label: string;
  initialText: string;
  maxLength: number;
  /** Receives the text as one trimmed line. It is not called when the text is unchanged. */
  onSave(text: string): Promise<void>;
  onClose(): void;
  /** Renders details below the field. */
  renderDetails?(text: string, setText: (text: string) => void): ReactNode;
}

/** Edits one required text, and asks before it discards a change. */
export function TextEditSheet({
  title,
  label,
  initialText,
  maxLength,
  onSave,
  onClose,
  renderDetails,
}: TextEditSheetProps): ReactElement {
  const { t } = useTranslation(['item', 'common']);
  const [text, setText] = useState(initialText);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const save = useMutation({ mutationFn: onSave, onSuccess: onClose });
  const cleanText = collapseWhitespace(text);
  const isChanged = cleanText !== collapseWhitespace(initialText);

  function getErrorText(): string | undefined {
    if (cleanText === '') return t('edit.required');
    return cleanText.length > maxLength ? t('edit.tooLong', { maxLength }) : undefined;
  }
  const errorText = getErrorText();

  function saveText(): void {
    if (!isChanged) onClose();
    else if (errorText === undefined) save.mutate(cleanText);
  }

  const footer = isConfirmingDiscard ? (
    <NoticeCard
      tone="warning"
      icon="alert-circle-outline"
      title={t('edit.discardTitle')}
      message={t('edit.discardMessage')}
    >
      <Button label={t('edit.keepEditing')} onPress={() => setIsConfirmingDiscard(false)} />
      <Button variant="secondary" label={t('edit.discard')} onPress={onClose} />
    </NoticeCard>
  ) : (
    <Button
      label={t('common:save')}
      isDisabled={errorText !== undefined}
      isLoading={save.isPending}
      onPress={saveText}
    />
  );

  return (
    <Sheet title={title} footer={footer} onClose={() => (isChanged ? setIsConfirmingDiscard(true) : onClose())}>
      <TextField
        label={label}
        isLabelVisible
        multiline
        numberOfLines={4}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        value={text}
        errorText={errorText}
        onChangeText={setText}
        onSubmitEditing={saveText}
      />
      {save.error && <ErrorCard failure={toFailure(save.error)} message={t('edit.notSaved')} />}
      {!isConfirmingDiscard && renderDetails?.(cleanText, setText)}
    </Sheet>
  );
}
