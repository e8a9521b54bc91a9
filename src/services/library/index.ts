import { preloadSearchDocuments, findLibraryMatches, type TranscriptMatch } from '@/db/searchIndex';
import { throwIfAborted } from '@/lib/appError';
import { createSerialQueue } from '@/lib/serialQueue';
import type { Unsubscribe } from '@/types/store';

import type { LibraryDependencies } from './dependencies';
import { createImporter, type Importer } from './importer';
import { measureItemDirectories } from './itemFiles';
import { createItemRemoval, type ItemRemoval } from './itemRemoval';
import { createPipeline, type Pipeline } from './pipeline';

export interface Library extends ItemRemoval {
  /** Returns the first occurrence of `query` in each transcript, by item ID. Throws `cancelled`. */
  findLibraryMatches(query: string, signal: AbortSignal): Promise<Map<string, TranscriptMatch>>;
  /** Makes the next search faster. A failure is only logged. */
  preloadTranscripts(): void;
  /** Returns the size of each item's files, by item ID. */
  measureStorage(): Promise<Map<string, number>>;
}

export interface LibraryServices {
  importer: Importer;
  pipeline: Pipeline;
  library: Library;
  startLibraryServices(): Unsubscribe;
}

export async function createLibraryServices(dependencies: LibraryDependencies): Promise<LibraryServices> {
  const { adapters, database } = dependencies;
  const enqueueFileTask = createSerialQueue();
  const enqueueSearch = createSerialQueue();
  const pipeline = createPipeline(dependencies);
  const removal = createItemRemoval(dependencies, pipeline, enqueueFileTask);

  return {
    importer: createImporter(dependencies, enqueueFileTask),
    pipeline,
    library: {
      ...removal,
      // Each keystroke aborts the previous search, so that only the running scan delays the latest one.
      findLibraryMatches: (query, signal) =>
        enqueueSearch(() => {
          throwIfAborted(signal);
          return findLibraryMatches(database, query);
        }),
      preloadTranscripts() {
        preloadSearchDocuments(database).catch((error: unknown) =>
          adapters.logError('The search documents were not preloaded.', error),
        );
      },
      measureStorage: () => measureItemDirectories(adapters.files),
    },
    startLibraryServices() {
      removal.removeOrphans().catch((error: unknown) => adapters.logError('Orphans were not removed.', error));
      return pipeline.start();
    },
  };
}
