import { getRecordingPermissionsAsync } from 'expo-audio';

import type { PermissionDenial } from '../../types/media';

/** Resolves to null unless the microphone is denied. It never shows a prompt. */
export async function readMicrophoneDenial(): Promise<PermissionDenial | null> {
  const permission = await getRecordingPermissionsAsync();
  return permission.status === 'denied' ? permission : null;
}
