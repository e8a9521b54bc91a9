import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { SheetPanel } from '@/components/ui/SheetPanel';
import { useGoBack } from '@/hooks/useGoBack';
import { useImportPreview } from '@/hooks/useImportPreview';
import { useImportSource } from '@/hooks/useImportSource';
import { useIsOverLimit, useSubmitImport } from '@/hooks/useSubmitImport';

import { ImportFailureCard } from './ImportFailureCard';
import { ImportHint } from './ImportHint';
import { LinkField } from './LinkField';
import { PreviewCard, PreviewSkeleton } from './PreviewCard';
import { SourceButtons } from './SourceButtons';

export function ImportSheet(): ReactElement {
  const { t } = useTranslation('import');
  const goBack = useGoBack();
  const source = useImportSource();
  const state = useImportPreview(source);
  const preview = state.status === 'ready' ? state.preview : null;
  const [requestedLang, setRequestedLang] = useState<string | null>(null);
  const { submit, isPending, failure } = useSubmitImport(preview, requestedLang);
  const isOverLimit = useIsOverLimit(preview);
  const isCopying = isPending && preview?.sourceType !== 'link';
  const isLink = source?.kind === 'text';

  const submitButton = (
    <Button
      label={t(isCopying ? 'copying' : isOverLimit ? 'upgrade' : 'submit')}
      isLoading={isPending}
      isDisabled={preview === null}
      onPress={submit}
    />
  );

  return (
    <SheetPanel title={t('title')} onClose={() => !isPending && goBack()} footer={submitButton}>
      {!isCopying && (
        <>
          <LinkField source={source} isInvalid={state.status === 'invalidLink'} />
          <SourceButtons />
        </>
      )}
      {(state.status === 'empty' || state.status === 'invalidLink') && <ImportHint />}
      {state.status === 'loading' && <PreviewSkeleton label={t(isLink ? 'resolving' : 'reading')} />}
      {state.status === 'failed' && <ImportFailureCard failure={state.failure} isLink={isLink} onRetry={state.retry} />}
      {failure && <ImportFailureCard failure={failure} isLink={isLink} />}
      {preview && <PreviewCard preview={preview} requestedLang={requestedLang} onChangeLang={setRequestedLang} />}
    </SheetPanel>
  );
}
