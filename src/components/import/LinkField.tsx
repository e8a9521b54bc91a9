import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useImportActions } from '@/hooks/useImportSource';
import type { ImportSource } from '@/services/library/importer';

export function LinkField({ source, isInvalid }: { source: ImportSource | null; isInvalid: boolean }): ReactElement {
  const { t } = useTranslation('import');
  const { setSource, pasteLink } = useImportActions();
  const text = source?.kind === 'text' ? source.text : '';

  function changeText(newText: string): void {
    // A keystroke adds at most one character. A larger change is a paste, which is resolved at once.
    setSource({ kind: 'text', text: newText, isTyping: newText.length <= text.length + 1 });
  }

  return (
    <TextField
      label={t('link.label')}
      placeholder={t('link.placeholder')}
      icon="link-outline"
      value={text}
      onChangeText={changeText}
      onSubmitEditing={() => setSource({ kind: 'text', text })}
      errorText={isInvalid ? t('link.invalid') : undefined}
      isClearable
      autoFocus={source?.kind === 'text' && text === ''}
      inputMode="url"
      enterKeyHint="go"
      autoCapitalize="none"
      autoCorrect={false}
    >
      {text === '' && (
        <Button isCompact variant="text" icon="clipboard-outline" label={t('link.paste')} onPress={pasteLink} />
      )}
    </TextField>
  );
}
