import { requestRecordingPermissionsAsync } from 'expo-audio';
import { useEffect, useState } from 'react';

import { readMicrophoneDenial } from '../../services/media/microphonePermission';
import type { PermissionDenial } from '../../types/media';
import { useAppStateListener } from '../useAppStateListener';

export type MicrophonePermission = { denial: PermissionDenial | null; requestPermission(): Promise<boolean> };

export function useMicrophonePermission(): MicrophonePermission {
  const [denial, setDenial] = useState<PermissionDenial | null>(null);
  useEffect(() => void readMicrophoneDenial().then(setDenial), []);
  useAppStateListener('active', () => readMicrophoneDenial().then(setDenial));

  async function requestPermission(): Promise<boolean> {
    const permission = await requestRecordingPermissionsAsync();
    setDenial(permission.granted ? null : permission);
    return permission.granted;
  }

  return { denial, requestPermission };
}
