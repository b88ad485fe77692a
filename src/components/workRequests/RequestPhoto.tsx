import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '../../theme/tokens';
import { MediaImage } from '../media/MediaImage';
import { PhotoViewer } from '../media/PhotoViewer';
import { Touchable } from '../ui/Touchable';

export function RequestPhoto({ mediaId }: { mediaId: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable label="Open photo" onPress={() => setIsOpen(true)} style={styles.frame}>
        <MediaImage mediaId={mediaId} label="Photo" style={styles.image} />
      </Touchable>
      {isOpen && <PhotoViewer photos={[{ id: mediaId }]} initialIndex={0} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: 420, borderRadius: radius.control },
  image: { aspectRatio: 4 / 3 },
});
