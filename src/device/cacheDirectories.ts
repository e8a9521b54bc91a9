import { Directory, Paths } from 'expo-file-system';

/** expo-document-picker and expo-image-manipulator write to the first two. */
const CACHE_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'shares', 'exports'] as const;

type CacheDirectoryName = (typeof CACHE_DIRECTORY_NAMES)[number];

function deleteCacheDirectory(name: CacheDirectoryName): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** Deletes the previous content, which can be a video of several gigabytes, and returns the empty directory. */
export function resetCacheDirectory(name: CacheDirectoryName): Directory {
  deleteCacheDirectory(name);
  const directory = new Directory(Paths.cache, name);
  directory.create({ intermediates: true });
  return directory;
}

export function deleteCacheDirectories(): void {
  CACHE_DIRECTORY_NAMES.forEach(deleteCacheDirectory);
}
