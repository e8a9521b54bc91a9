import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { toFailure } from '@/lib/appError';
import { playHaptic } from '@/lib/haptics';
import { createExportDocument, type ExportFormat } from '@/services/notes/export';
import type { NoteHeadings } from '@/services/notes/export/plainText';
import type { Item } from '@/types/item';
import type { Summary } from '@/types/notes';

import { useFailureText } from './useFailureText';
import { useServices } from './useServices';
import { useShowSnackbar } from './useSnackbar';

type Mutation<Variables = void> = UseMutationResult<void, Error, Variables>;

/** For an action that has no place of its own to show a failure: it appears in a snackbar. */
function useReportedMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<void>,
): Mutation<Variables> {
  const showSnackbar = useShowSnackbar();
  const getFailureText = useFailureText();
  return useMutation({
    mutationFn,
    onError(error) {
      const failure = toFailure(error);
      if (failure.code !== 'cancelled') showSnackbar({ text: getFailureText(failure).title });
    },
  });
}

/** Returns null when the item has no media file on the device, and undefined until that is known. */
export function useMediaUri({ mediaPath, isMediaPending }: Item): string | null | undefined {
  const { files } = useServices().adapters;
  const { data } = useQuery({
    queryKey: ['mediaUri', mediaPath, isMediaPending],
    queryFn: async () => (mediaPath !== null && (await files.hasFile(mediaPath)) ? files.getUri(mediaPath) : null),
    gcTime: 0,
  });
  return mediaPath === null ? null : data;
}

export function useRenameItem(itemId: string): Mutation<string> {
  const { items } = useServices();
  return useMutation({ mutationFn: (title) => items.update(itemId, { title }) });
}

export function useTranscribeAgain(): Mutation<string> {
  return useMutation({ mutationFn: useServices().pipeline.transcribeAgain });
}

export function useDownloadMedia(): Mutation<string> {
  return useReportedMutation(useServices().pipeline.downloadMedia);
}

export function useAllowNewCharge(): (itemId: string) => void {
  return useServices().allowNewCharge;
}

export function useOpenUrl(): Mutation<string> {
  const { adapters } = useServices();
  return useReportedMutation((url: string) => adapters.openUrl(url));
}

export function useCopyText(): Mutation<string> {
  const { t } = useTranslation('item');
  const { adapters } = useServices();
  const showSnackbar = useShowSnackbar();
  return useReportedMutation(async (text: string) => {
    await adapters.writeClipboard(text);
    playHaptic('success');
    showSnackbar({ text: t('copied') });
  });
}

export function useNoteHeadings(): NoteHeadings {
  const { t } = useTranslation('item');
  return { keyPoints: t('summary.keyPoints'), chapters: t('summary.chapters'), transcript: t('tabs.transcript') };
}

export function useExportItem(item: Item, summary: Summary | null): Mutation<ExportFormat> {
  const { adapters, segments } = useServices();
  const headings = useNoteHeadings();
  return useMutation({
    async mutationFn(format) {
      const source = { item, summary, headings, segments: await segments.list(item.id) };
      await adapters.shareDocument(createExportDocument(format, source));
    },
  });
}
