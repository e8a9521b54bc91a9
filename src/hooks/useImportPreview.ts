import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { toFailure } from '@/lib/appError';
import { findUrl } from '@/lib/findUrl';
import type { ImportPreview, ImportSource } from '@/services/library/importer';
import type { Failure } from '@/types/errors';

import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/** A typed link is resolved only after this pause, so that the server does not fetch each prefix of it. */
const TYPING_PAUSE_MS = 800;

export type ImportPreviewState =
  | { status: 'empty' | 'invalidLink' | 'loading' }
  | { status: 'failed'; failure: Failure; retry?(): void }
  | { status: 'ready'; preview: ImportPreview };

function useIsTyping(source: ImportSource | null): boolean {
  const [settledSource, setSettledSource] = useState<ImportSource | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledSource(source), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [source]);
  return source?.kind === 'text' && source.isTyping === true && source !== settledSource;
}

export function useImportPreview(source: ImportSource | null): ImportPreviewState {
  const { importer } = useServices();
  const isOnline = useIsOnline();
  const isTyping = useIsTyping(source);
  const url = source?.kind === 'text' ? findUrl(source.text) : null;
  const fileSource = source !== null && 'file' in source ? source : null;

  // `isOnline` is in the key, so that a link shows the offline message, and its preview again on reconnect.
  const linkQuery = useQuery({
    queryKey: ['linkPreview', url, isOnline],
    queryFn: url !== null && !isTyping ? ({ signal }) => importer.previewLink(url, signal) : skipToken,
    gcTime: 0,
  });
  const fileQuery = useQuery({
    queryKey: ['filePreview', fileSource],
    queryFn: fileSource ? () => importer.previewFile(fileSource.file, fileSource.kind) : skipToken,
    gcTime: 0,
  });

  if (source === null) return { status: 'empty' };
  if (source.kind === 'failure') return { status: 'failed', failure: source.failure };
  if (source.kind === 'text' && url === null) {
    return { status: isTyping || source.text.trim() === '' ? 'empty' : 'invalidLink' };
  }
  const { data, error, isFetching, refetch } = fileSource ? fileQuery : linkQuery;
  if (data) return { status: 'ready', preview: data };
  if (error && !isFetching) return { status: 'failed', failure: toFailure(error), retry: () => void refetch() };
  return { status: 'loading' };
}
