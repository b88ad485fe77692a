import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../context/theme';

export const SIGNATURE_WIDTH = 300;
const SIGNATURE_HEIGHT = 100;

export function SignatureImage({ svgPath }: { svgPath: string }): ReactNode {
  const { tones } = useTheme();
  return (
    <View accessible role="img" aria-label="Drawn signature" style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
        <Path
          d={svgPath}
          fill="none"
          stroke={tones.blue.text}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT, pointerEvents: 'none' },
});
