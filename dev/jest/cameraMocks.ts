/** Replaces the camera. A test sets the permission and feeds barcodes through `mockCamera`. */
import { useEffect, useImperativeHandle, type Ref } from 'react';

type CameraProps = {
  ref?: Ref<unknown>;
  enableTorch?: boolean;
  onCameraReady?(): void;
  onBarcodeScanned?(result: { data: string }): void;
};

export const mockCamera = {
  isPermissionGranted: true,
  /** The props of the mounted CameraView, or null while the camera is off. */
  viewProps: null as CameraProps | null,
  takePictureAsync: jest.fn(),
  CameraView(props: CameraProps): null {
    const { ref, onCameraReady } = props;
    useImperativeHandle(ref, () => ({ takePictureAsync: mockCamera.takePictureAsync }));
    useEffect(() => onCameraReady?.(), [onCameraReady]);
    useEffect(() => {
      mockCamera.viewProps = props;
      return () => {
        mockCamera.viewProps = null;
      };
    });
    return null;
  },
};

jest.mock('expo-camera', () => ({
  CameraView: mockCamera.CameraView,
  useCameraPermissions: () => [
    { granted: mockCamera.isPermissionGranted, canAskAgain: false },
    jest.fn(),
    jest.fn(),
  ],
}));

beforeEach(() => {
  mockCamera.isPermissionGranted = true;
});
