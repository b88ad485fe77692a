import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FullScreenModal } from './FullScreenModal';
import { ZoomableImage, type ZoomableImageProps } from './ZoomableImage';
import { useConfirmation } from '../../context/confirmation';
import { useMediaFile } from '../../hooks/media/useMediaFile';
import { useShareMedia } from '../../hooks/media/useShareMedia';
import { useAction } from '../../hooks/useAction';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';

export type Photo = {
  id: string;
  /** Set for a picked photo that has not been queued yet. */
  uri?: string;
  caption?: string;
  /** Defaults to true. */
  isDeletable?: boolean;
};

type Props = { photos: Photo[]; initialIndex: number; onDelete?(id: string): unknown; onClose(): void };

export function PhotoViewer({ photos, initialIndex, onDelete, onClose }: Props): ReactNode {
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const index = Math.max(0, Math.min(requestedIndex, photos.length - 1));
  const photo = photos[index];
  if (!photo) return null;

  const title = `Photo ${index + 1} of ${photos.length}`;
  const moveBy = (offset: number): void => setRequestedIndex(index + offset);
  const canDelete = onDelete && (photo.isDeletable ?? true);
  const deletePhoto = async (): Promise<void> => {
    await onDelete?.(photo.id);
    onClose();
  };
  return (
    <FullScreenModal title={title} subtitle={photo.caption} onClose={onClose}>
      {photo.uri ? (
        <ZoomableImage key={photo.id} uri={photo.uri} label={title} onSwipe={moveBy} />
      ) : (
        <StoredPhoto key={photo.id} mediaId={photo.id} label={title} onSwipe={moveBy} />
      )}
      <Row gap="lg" justify="center" style={styles.padded}>
        <IconButton
          isOnFill
          icon="chevron-back"
          label="Previous photo"
          disabled={index === 0}
          onPress={() => moveBy(-1)}
        />
        {!photo.uri && <ShareButton mediaId={photo.id} />}
        {canDelete && <DeleteButton title={title} onDelete={deletePhoto} />}
        <IconButton
          isOnFill
          icon="chevron-forward"
          label="Next photo"
          disabled={index === photos.length - 1}
          onPress={() => moveBy(1)}
        />
      </Row>
    </FullScreenModal>
  );
}

/** Shows the thumbnail until the full photo is on the device. */
function StoredPhoto({
  mediaId,
  ...imageProps
}: Omit<ZoomableImageProps, 'uri'> & { mediaId: string }): ReactNode {
  const thumbnail = useMediaFile(mediaId, 'thumbnail').file;
  const { file, errorMessage } = useMediaFile(mediaId);
  return (
    <>
      <ZoomableImage {...imageProps} uri={(file ?? thumbnail)?.uri} />
      {!file && (
        <AppText variant="small" color="onFill" align="center" style={styles.padded}>
          {errorMessage ?? 'Loading the full photo…'}
        </AppText>
      )}
    </>
  );
}

function ShareButton({ mediaId }: { mediaId: string }): ReactNode {
  const shareMedia = useShareMedia();
  const sharing = useAction(() => shareMedia(mediaId, 'Photo'));
  return <IconButton isOnFill icon="share-outline" label="Save or share photo" onPress={sharing.runAction} />;
}

function DeleteButton({ title, onDelete }: { title: string; onDelete(): Promise<void> }): ReactNode {
  const requestConfirmation = useConfirmation();
  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this photo?',
      message: `${title} is removed. This cannot be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await onDelete();
  });
  return <IconButton isOnFill icon="trash-outline" label="Delete photo" onPress={deletion.runAction} />;
}

const styles = StyleSheet.create({ padded: { padding: spacing.lg } });
