import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '../../theme/tokens';
import type { Asset } from '../../types/api';
import { MediaImage } from '../media/MediaImage';
import { IconTile } from '../ui/IconTile';

const SIZE = 44;

export function AssetThumbnail({ asset }: { asset: Asset }): ReactNode {
  if (asset.photoId)
    return <MediaImage mediaId={asset.photoId} label={`Photo of ${asset.name}`} style={styles.photo} />;
  return <IconTile icon="cube" tone={asset.status === 'retired' ? 'grey' : 'blue'} size={SIZE} />;
}

const styles = StyleSheet.create({ photo: { width: SIZE, height: SIZE, borderRadius: radius.control } });
