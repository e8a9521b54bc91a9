import type { CoreServices } from '../core';

export type DataDeletion = object;

export function createDataDeletion(dependencies: CoreServices): DataDeletion {
  return {};
}
