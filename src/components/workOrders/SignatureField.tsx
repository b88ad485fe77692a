import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { SIGNATURE_WIDTH, SignatureImage } from './SignatureImage';
import { createStylesHook } from '../../context/theme';
import { MAX_TEXT_LENGTH } from '../../domain/validation';
import type { FieldBinding } from '../../hooks/useForm';
import { radius } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { FieldFrame } from '../ui/fields/FieldFrame';

export function SignatureField({
  signerName,
  value,
  onChange,
}: FieldBinding<string> & { signerName: string }): ReactNode {
  const styles = useStyles();
  const [scale, setScale] = useState(1);
  const [path, setPath] = useState(value);
  const [isDrawing, setIsDrawing] = useState(false);
  const formatPoint = ({ x, y }: { x: number; y: number }): string =>
    `${(x * scale).toFixed(1)} ${(y * scale).toFixed(1)}`;

  // A stroke's last points and its end can arrive within one render, so its handler would see an old path.
  useEffect(() => {
    if (!isDrawing && path !== value) onChange(path);
  }, [isDrawing, path, value, onChange]);

  function appendSegment(segment: string): void {
    setPath((current) => (current.length + segment.length <= MAX_TEXT_LENGTH ? current + segment : current));
  }

  const drawGesture = Gesture.Pan()
    .withTestId('signature')
    .runOnJS(true)
    .minDistance(0)
    .onBegin((point) => {
      setIsDrawing(true);
      appendSegment(`M${formatPoint(point)}L${formatPoint(point)}`);
    })
    .onUpdate((point) => appendSegment(`L${formatPoint(point)}`))
    .onFinalize(() => setIsDrawing(false));

  return (
    <FieldFrame label="Signature" hint={`You sign as ${signerName}. Drawing is optional.`}>
      {/* On Android a modal is a separate root, which the app's gesture root does not cover. */}
      <GestureHandlerRootView style={styles.pad}>
        <GestureDetector gesture={drawGesture}>
          <View
            collapsable={false}
            onLayout={({ nativeEvent }) => setScale(SIGNATURE_WIDTH / nativeEvent.layout.width)}
          >
            <SignatureImage svgPath={path} />
          </View>
        </GestureDetector>
        {value !== '' && (
          <View style={styles.clearButton}>
            <Button
              variant="link"
              label="Clear"
              accessibilityLabel="Clear signature"
              onPress={() => setPath('')}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </FieldFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pad: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
  clearButton: { position: 'absolute', top: 0, right: 4 },
}));
