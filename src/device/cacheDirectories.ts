import { Directory, Paths } from 'expo-file-system';

/** `DocumentPicker` is where expo-document-picker puts its copies. */
const CACHE_DIRECTORY_NAMES = ['DocumentPicker', 'shares', 'exports'] as const;

type CacheDirectoryName = (typeof CACHE_DIRECTORY_NAMES)[number];

/** Deletes the previous content, which can be a video of several gigabytes, and returns the empty directory. */
export function resetCacheDirectory(name: CacheDirectoryName): Directory {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  return directory;
}

export function resetCacheDirectories(): void {
  CACHE_DIRECTORY_NAMES.forEach(resetCacheDirectory);
}
