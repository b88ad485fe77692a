import { Suspense, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ChartScale } from './chartScale';
import { createStylesHook } from '../../context/theme';
import { spacing, typography } from '../../theme/tokens';
import { formatNumber } from '../../utils/numbers';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { Column, Row } from '../ui/Layout';

export type ChartPoint = { label: string; value: number; isWarning?: boolean };

export type ChartProps = {
  /** The accessible name. */
  label: string;
  points: ChartPoint[];
  /** The readout of a tapped or hovered point, after its label. */
  formatValue(value: number, index: number): string;
  height?: number;
};

/** gifted-charts draws only the series, and leaves this much space above the plot. */
const SERIES_TOP_INSET = 10;
const AXIS_LABEL_COUNT = 3;

export const SERIES_ONLY_PROPS = {
  hideAxesAndRules: true,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  xAxisLabelsHeight: 0,
  yAxisExtraHeight: SERIES_TOP_INSET,
  disableScroll: true,
  endSpacing: 0,
};

type Props = Required<ChartProps> & { scale: ChartScale; renderSeries(width: number): ReactNode };

/** The axes, grid and readout that bar and line charts share. Points are evenly spaced. */
export function ChartFrame({ label, points, formatValue, height, scale, renderSeries }: Props): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const readouts = points.map((point, index) => `${point.label}: ${formatValue(point.value, index)}`);
  const ticks = Array.from(
    { length: scale.sectionCount + 1 },
    (_, index) => scale.minimum + index * scale.step,
  ).reverse();
  const labelIndexes = new Set(
    Array.from({ length: AXIS_LABEL_COUNT }, (_, index) =>
      Math.round((index * (points.length - 1)) / (AXIS_LABEL_COUNT - 1)),
    ),
  );

  return (
    <Column accessible gap="md" role="img" aria-label={`${label}. ${readouts.join('; ')}`}>
      <AppText variant="captionStrong" color="textSecondary">
        {readouts.at(selectedIndex ?? -1)}
      </AppText>
      <Row gap="sm" align="flex-start">
        <Column
          justify="space-between"
          style={[styles.valueAxis, { height: height + typography.caption.lineHeight }]}
        >
          {ticks.map((tick) => (
            <AppText
              key={tick}
              variant="caption"
              color="textSecondary"
              align="right"
              maxFontSizeMultiplier={1.3}
            >
              {formatNumber(tick)}
            </AppText>
          ))}
        </Column>
        <Column grow gap="sm">
          <Column
            justify="space-between"
            style={{ height }}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            {ticks.map((tick) => (
              <Divider key={tick} />
            ))}
            {width > 0 && points.length > 0 && (
              <View style={styles.series}>
                <Suspense>{renderSeries(width)}</Suspense>
              </View>
            )}
            <Row align="stretch" style={styles.targets}>
              {points.map((_, index) => (
                <Pressable
                  key={index}
                  tabIndex={-1}
                  onHoverIn={() => setSelectedIndex(index)}
                  onHoverOut={() => setSelectedIndex(null)}
                  onPress={() => setSelectedIndex(index)}
                  style={[styles.target, index === selectedIndex && styles.selectedTarget]}
                />
              ))}
            </Row>
          </Column>
          <Row gap="sm" justify={labelIndexes.size > 1 ? 'space-between' : 'center'}>
            {[...labelIndexes].map((index) => (
              <AppText key={index} variant="caption" color="textSecondary">
                {points[index]?.label}
              </AppText>
            ))}
          </Row>
        </Column>
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  valueAxis: { marginTop: -typography.caption.lineHeight / 2 },
  series: { position: 'absolute', top: -SERIES_TOP_INSET, left: 0, right: 0, pointerEvents: 'none' },
  targets: { position: 'absolute', inset: 0 },
  target: { flex: 1, borderRadius: spacing.xs },
  selectedTarget: { backgroundColor: colors.hoverOverlay },
}));
