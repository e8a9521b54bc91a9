import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SheetPanel } from '@/components/ui/SheetPanel';
import { useGoBack } from '@/hooks/useGoBack';
import { useImportPreview } from '@/hooks/useImportPreview';
import { useImportActions, useImportSource } from '@/hooks/useImportSource';
import { useIsOverLimit, useSubmitImport } from '@/hooks/useSubmitImport';
import { SPACING } from '@/theme';

import { ImportFailureCard } from './ImportFailureCard';
import { ImportHint } from './ImportHint';
import { LinkField } from './LinkField';
import { PreviewCard, PreviewSkeleton } from './PreviewCard';

export function ImportSheet(): ReactElement {
  const { t } = useTranslation('import');
  const goBack = useGoBack();
  const source = useImportSource();
  const { browseFiles, browsePhotos } = useImportActions();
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
          <View style={styles.sources}>
            <Button
              variant="secondary"
              icon="folder-open-outline"
              label={t('browseFiles')}
              onPress={browseFiles}
              style={styles.source}
            />
            <Button
              variant="secondary"
              icon="images-outline"
              label={t('fromPhotos')}
              onPress={browsePhotos}
              style={styles.source}
            />
          </View>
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

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  source: { flexGrow: 1, paddingHorizontal: SPACING.sm, gap: 6 },
});
