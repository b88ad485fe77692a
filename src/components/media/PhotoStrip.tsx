import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FramedImage, MediaImage } from './MediaImage';
import { PhotoViewer, type Photo } from './PhotoViewer';
import { formatUploadState, UploadBadge } from './UploadBadge';
import { usePhotoPicker, type PhotoPickerOptions } from './usePhotoPicker';
import { createStylesHook } from '../../context/theme';
import { useUpload } from '../../hooks/media/useUploads';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

const TILE_SIZE = 74;

type Props = {
  photos: Photo[];
  /** Shows the Add tile. */
  onAdd?: PhotoPickerOptions['onPick'];
  /** Shows Delete in the viewer. */
  onDelete?(id: string): unknown;
  isMultiple?: boolean;
};

export function PhotoStrip({ photos, onAdd, onDelete, isMultiple }: Props): ReactNode {
  const [openedIndex, setOpenedIndex] = useState<number | null>(null);
  return (
    <Row gap="sm" wrap>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          label={`Photo ${index + 1}`}
          onPress={() => setOpenedIndex(index)}
        />
      ))}
      {onAdd && <AddTile onPick={onAdd} isMultiple={isMultiple} />}
      {openedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={openedIndex}
          onDelete={onDelete}
          onClose={() => setOpenedIndex(null)}
        />
      )}
    </Row>
  );
}

function PhotoTile({ photo, label, onPress }: { photo: Photo; label: string; onPress(): void }): ReactNode {
  const styles = useStyles();
  const upload = useUpload(photo.id);
  return (
    <Touchable
      label={upload ? `${label}, ${formatUploadState(upload)}` : label}
      onPress={onPress}
      style={styles.tile}
    >
      {photo.uri ? (
        <FramedImage uri={photo.uri} label={label} style={styles.tile} />
      ) : (
        <MediaImage mediaId={photo.id} label={label} style={styles.tile} />
      )}
      <View style={styles.badge}>
        {upload?.state === 'waiting' ? (
          <IconTile isRound icon="cloud-upload" tone="grey" size={28} />
        ) : (
          <UploadBadge upload={upload} />
        )}
      </View>
    </Touchable>
  );
}

function AddTile(options: PhotoPickerOptions): ReactNode {
  const styles = useStyles();
  const { chooseSource, isPreparing, picker } = usePhotoPicker(options);
  return (
    <>
      <Touchable
        label="Add photo"
        aria-busy={isPreparing}
        onPress={chooseSource}
        style={[styles.tile, styles.addTile]}
      >
        <Icon name={isPreparing ? 'hourglass-outline' : 'camera-outline'} size={24} color="primary" />
        <AppText variant="captionStrong" color="primary">
          Add
        </AppText>
      </Touchable>
      {picker}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.control },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
  badge: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
}));
