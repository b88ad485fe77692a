import { useCameraPermissions } from 'expo-camera';

import { useAppStateListener } from '../useAppStateListener';

type CameraPermission = {
  status: 'pending' | 'granted' | 'denied';
  requestPermission(): void;
};

/** Requests the permission on mount, and reads it again when the user returns from the settings. */
export function useCameraPermission(): CameraPermission {
  const [permission, requestPermission, readPermission] = useCameraPermissions({ request: true });
  useAppStateListener('active', readPermission);
  if (!permission) return { status: 'pending', requestPermission };
  return { status: permission.granted ? 'granted' : 'denied', requestPermission };
}
