import { useState, type ReactNode } from 'react';

import { CameraModal } from './CameraModal';
import { useAction } from '../../hooks/useAction';
import { UserFacingError } from '../../services/describeError';
import { pickGalleryPhotos, preparePhoto } from '../../services/media/photos';
import type { LocalFile, MediaFile } from '../../types/media';
import { formatCount } from '../../utils/text';
import { ActionSheet } from '../ui/ActionMenu';

export type PhotoPickerOptions = {
  /** Called once per shot, or once per gallery selection. A rejection is shown to the user. */
  onPick(files: MediaFile[]): unknown;
  /** Defaults to true. */
  isMultiple?: boolean;
};

type PhotoPicker = { chooseSource(): void; isPreparing: boolean; picker: ReactNode };

/** Gets photos from the camera or the gallery, ready to upload. The caller renders `picker`. */
export function usePhotoPicker({ onPick, isMultiple = true }: PhotoPickerOptions): PhotoPicker {
  const [step, setStep] = useState<'source' | 'camera' | null>(null);
  const openCamera = (): void => setStep('camera');
  const closePicker = (): void => setStep(null);

  async function deliverPhotos(photos: LocalFile[]): Promise<void> {
    const files: MediaFile[] = [];
    // One at a time, because a decoded photo can take hundreds of megabytes.
    for (const photo of photos) {
      const file = await preparePhoto(photo).catch(() => null);
      if (file) files.push(file);
    }
    if (files.length > 0) await onPick(files);
    const failureCount = photos.length - files.length;
    if (failureCount > 0)
      throw new UserFacingError(`${formatCount(failureCount, 'photo')} could not be read. Try JPEG or PNG.`);
  }

  const galleryPick = useAction(async () => deliverPhotos(await pickGalleryPhotos(isMultiple)));

  const picker = (
    <>
      {step === 'source' && (
        <ActionSheet
          title="Add photo"
          actions={[
            { label: 'Take a photo', icon: 'camera', onPress: openCamera },
            { label: 'Choose from gallery', icon: 'images', onPress: galleryPick.runAction },
          ]}
          onClose={closePicker}
        />
      )}
      {step === 'camera' && (
        <CameraModal
          isMultiple={isMultiple}
          onCapture={(photo) => deliverPhotos([photo])}
          // iOS dismisses a system picker together with the modal beneath it, so the modal closes last.
          onChooseFromGallery={() => galleryPick.runAction().then(closePicker)}
          onClose={closePicker}
        />
      )}
    </>
  );
  return { chooseSource: () => setStep('source'), isPreparing: galleryPick.isRunning, picker };
}
