import type { CaptionAdapters, PermissionGate } from '@/types/adapters/captions';

import type { CaptionPermission, CaptionSource } from './captionState';

function listGates(adapters: CaptionAdapters, source: CaptionSource): [CaptionPermission, PermissionGate][] {
  const gates: [CaptionPermission, PermissionGate][] = [['microphone', adapters.microphone]];
  if (source === 'apps' && adapters.captionOverlay) gates.push(['overlay', adapters.captionOverlay]);
  return gates;
}

export async function listMissingPermissions(
  adapters: CaptionAdapters,
  source: CaptionSource,
): Promise<CaptionPermission[]> {
  const missingPermissions: CaptionPermission[] = [];
  for (const [permission, gate] of listGates(adapters, source)) {
    if (!(await gate.hasPermission())) missingPermissions.push(permission);
  }
  return missingPermissions;
}

/** Asks for the missing permissions one at a time. Returns the first that is denied, or null. */
export async function requestPermissions(
  adapters: CaptionAdapters,
  source: CaptionSource,
): Promise<CaptionPermission | null> {
  for (const [permission, gate] of listGates(adapters, source)) {
    if (!(await gate.hasPermission()) && !(await gate.requestPermission())) return permission;
  }
  return null;
}
