/** Returns the distinct path segments that follow `directory` in `paths`. */
export function getEntryNames(directory: string, paths: string[]): string[] {
  return [...new Set(paths.map((path) => path.slice(directory.length + 1).replace(/\/.*/, '')))];
}
