import { Directory, File, Paths } from 'expo-file-system';

/** expo-document-picker and expo-image-manipulator write to the first two. */
const CACHE_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'shares', 'exports', 'photos'] as const;

type CacheDirectoryName = (typeof CACHE_DIRECTORY_NAMES)[number];

export function deleteCacheDirectory(name: CacheDirectoryName): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** Creates the directory, but not the file. */
export function getCacheFile(directoryName: CacheDirectoryName, fileName: string): File {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ intermediates: true, idempotent: true });
  // expo-file-system leaves `[`, `]` and `|` of a path segment unescaped, and Android then rejects the URI.
  return new File(`${directory.uri.replace(/\/$/, '')}/${encodeURIComponent(fileName)}`);
}

export function deleteCacheDirectories(): void {
  CACHE_DIRECTORY_NAMES.forEach(deleteCacheDirectory);
}
