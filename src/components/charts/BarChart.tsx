import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChartFrame, SERIES_ONLY_PROPS, type ChartProps } from './ChartFrame';
import { computeChartScale } from './chartScale';
import { BarSeries } from './series';
import { useTheme } from '../../context/theme';

const BAR_SHARE = 0.72;
const CORNER_RADIUS = 4;

type Props = ChartProps & {
  /** A second, muted bar before each point. */
  comparisonValues?: number[];
  /** Pass 1 for counts, so that the axis has no fractions. */
  minimumStep?: number;
};

export function BarChart({ height = 140, comparisonValues, minimumStep, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  const scale = computeChartScale(
    [0, ...props.points.map(({ value }) => value), ...(comparisonValues ?? [])],
    minimumStep,
  );

  function renderSeries(width: number): ReactNode {
    const slotWidth = width / props.points.length;
    const gap = slotWidth * (1 - BAR_SHARE);
    const bars = props.points.flatMap(({ value, isWarning }, index) => [
      ...(comparisonValues
        ? [{ value: comparisonValues[index], frontColor: colors.controlBorder, spacing: 0 }]
        : []),
      { value, frontColor: isWarning ? colors.chartWarning : colors.chart, spacing: gap },
    ]);
    return (
      <View style={{ marginLeft: gap / 2 }}>
        <BarSeries
          {...SERIES_ONLY_PROPS}
          disablePress
          data={bars}
          width={width}
          height={height}
          maxValue={scale.step * scale.sectionCount}
          noOfSections={scale.sectionCount}
          barWidth={(slotWidth - gap) / (comparisonValues ? 2 : 1)}
          initialSpacing={0}
          barBorderTopLeftRadius={CORNER_RADIUS}
          barBorderTopRightRadius={CORNER_RADIUS}
        />
      </View>
    );
  }

  return <ChartFrame {...props} height={height} scale={scale} renderSeries={renderSeries} />;
}
