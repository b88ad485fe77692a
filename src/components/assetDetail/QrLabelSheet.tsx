import { useRef, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { createStylesHook, useTheme } from '../../context/theme';
import { buildScanLink } from '../../domain/assets/codes';
import { useAction } from '../../hooks/useAction';
import { shareFile } from '../../services/files/shareFile';
import { radius } from '../../theme/tokens';
import type { Asset } from '../../types/api';
import { truncateText } from '../../utils/text';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

const LABEL_WIDTH = 272;
const LABEL_HEIGHT = 324;
const QR_SIZE = 220;
const QR_MARGIN = (LABEL_WIDTH - QR_SIZE) / 2;
// On iOS, toDataURL takes the size in points and pads the drawing to it instead of scaling the drawing.
const EXPORT_SCALE = Platform.OS === 'ios' ? 1 : 4;
const EXPORT_SIZE = { width: EXPORT_SCALE * LABEL_WIDTH, height: EXPORT_SCALE * LABEL_HEIGHT };
const MAX_LINE_LENGTH = 40;
// The average width of a character, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.62;
// An exported image cannot use the app's own fonts on the web.
const FONT_FAMILY = 'Helvetica, Arial, sans-serif';

/** Shows an asset's label and shares it as an image, without a connection. */
export function QrLabelSheet({ asset, onClose }: { asset: Asset; onClose(): void }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelRef = useRef<Svg>(null);
  const sharing = useAction(async () => {
    const base64 = await new Promise<string>((resolve) => labelRef.current?.toDataURL(resolve, EXPORT_SIZE));
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    await shareFile({ name: `Label ${asset.code}.png`, mimeType: 'image/png', bytes });
  });
  return (
    <Sheet
      title="QR label"
      onClose={onClose}
      footer={
        <Button
          icon="share-outline"
          label="Save or share label"
          isLoading={sharing.isRunning}
          onPress={sharing.runAction}
        />
      }
    >
      <View accessible role="img" aria-label={`QR code of ${asset.name}, ${asset.code}`} style={styles.label}>
        <Svg
          ref={labelRef}
          width={LABEL_WIDTH}
          height={LABEL_HEIGHT}
          viewBox={`0 0 ${LABEL_WIDTH} ${LABEL_HEIGHT}`}
        >
          <Rect width={LABEL_WIDTH} height={LABEL_HEIGHT} fill={colors.paper} />
          <G transform={`translate(${QR_MARGIN} ${QR_MARGIN})`}>
            <QRCode
              value={buildScanLink(asset)}
              size={QR_SIZE}
              color={colors.ink}
              backgroundColor={colors.paper}
            />
          </G>
          <LabelLine text={asset.code} baseline={284} maxFontSize={22} fontWeight="bold" />
          <LabelLine text={asset.name} baseline={306} maxFontSize={15} fontWeight="normal" />
        </Svg>
      </View>
    </Sheet>
  );
}

type LabelLineProps = { text: string; baseline: number; maxFontSize: number; fontWeight: 'bold' | 'normal' };

/** SVG text does not wrap, so a long line gets a smaller font and then an ellipsis. */
function LabelLine({ text, baseline, maxFontSize, fontWeight }: LabelLineProps): ReactNode {
  const { colors } = useTheme();
  const line = truncateText(text, MAX_LINE_LENGTH);
  const fontSize = Math.min(maxFontSize, QR_SIZE / (line.length * CHARACTER_WIDTH_RATIO));
  return (
    <Text
      x={LABEL_WIDTH / 2}
      y={baseline}
      textAnchor="middle"
      fontFamily={FONT_FAMILY}
      fontSize={fontSize}
      fontWeight={fontWeight}
      fill={colors.ink}
    >
      {line}
    </Text>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  label: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
