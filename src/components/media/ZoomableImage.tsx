import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createStylesHook } from '../../context/theme';
import { MAX_SCALE, NO_ZOOM, panImage, scaleImage, type Point } from '../../domain/media/zoom';
import { radius, spacing } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';

const ZOOM_STEP = 2;
const MIN_SWIPE_DISTANCE = 60;

export type ZoomableImageProps = {
  uri: string | undefined;
  label: string;
  /** Called with 1 or -1 after a sideways swipe on the unzoomed image. */
  onSwipe(offset: number): void;
};

export function ZoomableImage({ uri, label, onSwipe }: ZoomableImageProps): ReactNode {
  const styles = useStyles();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [{ scale, x, y }, setZoom] = useState(NO_ZOOM);
  const scaleBy = (factor: number, focus?: Point): void =>
    setZoom((zoom) => scaleImage(zoom, factor, frame, focus));

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => scaleBy(scaleChange, { x: focalX, y: focalY }));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => setZoom((zoom) => panImage(zoom, { x: changeX, y: changeY }, frame)))
    .onEnd(({ translationX }, isComplete) => {
      if (isComplete && scale === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE)
        onSwipe(-Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(spacing.xl)
    .onStart((point) => scaleBy(scale === 1 ? ZOOM_STEP : 0, point));

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <View style={[styles.image, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}>
        {uri && (
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={scale === 1}
            style={styles.image}
          />
        )}
      </View>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          icon="add"
          label="Zoom in"
          color="onFill"
          disabled={scale === MAX_SCALE}
          onPress={() => scaleBy(ZOOM_STEP)}
        />
        <IconButton
          icon="remove"
          label="Zoom out"
          color="onFill"
          disabled={scale === 1}
          onPress={() => scaleBy(1 / ZOOM_STEP)}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
  controls: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.inverseFill,
  },
}));
