import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { toFailure } from '@/lib/appError';
import type { ImportSource } from '@/services/library/importer';

import { useServices } from './useServices';

export interface ImportActions {
  setSource(source: ImportSource | null): void;
  /** Opens the Import sheet if it is not open. */
  openImport(source: ImportSource | null): void;
  pasteLink(): void;
  browseFiles(): void;
  browsePhotos(): void;
}

export function useImportSource(): ImportSource | null {
  return useStore(useServices().importer.store, (state) => state.source);
}

export function useImportActions(): ImportActions {
  const { adapters, importer } = useServices();

  function openImport(source: ImportSource | null): void {
    importer.setSource(source);
    router.navigate('/import');
  }

  /** The sheet shows the failure itself, because on iOS it would cover a snackbar. */
  function showFailure(error: unknown): void {
    adapters.logError('The source of an import could not be read.', error);
    openImport({ kind: 'failure', failure: toFailure(error) });
  }

  return {
    setSource: importer.setSource,
    openImport,
    pasteLink() {
      adapters.readClipboard().then((text) => importer.setSource({ kind: 'text', text: text.trim() }), showFailure);
    },
    browseFiles() {
      adapters.pickMediaFile().then((file) => file && openImport({ kind: 'file', file }), showFailure);
    },
    browsePhotos: () => router.push('/photos'),
  };
}

/** Opens the Import sheet with each link or file that another app shares. */
export function useIncomingShares(): void {
  const { adapters, importer } = useServices();
  useEffect(
    () =>
      adapters.subscribeToShares((share) => {
        importer.setSource(share);
        // The photo picker or the Paywall can be open above an Import sheet, which would otherwise open twice.
        router.dismissTo('/');
        router.navigate('/import');
      }),
    [adapters, importer],
  );
}
