import type { PermissionDenial } from '../../types/media';

/** expo-audio's own check shows the browser's prompt, which must wait for the moment of use. */
export async function readMicrophoneDenial(): Promise<PermissionDenial | null> {
  // A browser that cannot be asked about the microphone rejects; a denial then shows at first use.
  const permission = await navigator.permissions.query({ name: 'microphone' }).catch(() => null);
  return permission?.state === 'denied' ? { canAskAgain: false } : null;
}
