import type { ReactNode } from 'react';

import { ChartFrame, SERIES_ONLY_PROPS, type ChartProps } from './ChartFrame';
import { computeChartScale } from './chartScale';
import { LineSeries } from './series';
import { useTheme } from '../../context/theme';

/** `limits` are drawn as dashed lines. `points` must not be empty. */
export function LineChart({
  height = 140,
  limits = [],
  ...props
}: ChartProps & { limits?: number[] }): ReactNode {
  const { colors } = useTheme();
  const { points } = props;
  const scale = computeChartScale([...points.map(({ value }) => value), ...limits]);
  const limitLines = limits.map((limit) => ({
    data: points.map(() => ({ value: limit - scale.minimum })),
    color: colors.chartWarning,
    thickness: 1.5,
    strokeDashArray: [5, 4],
    hideDataPoints: true,
  }));
  const valueLine = {
    data: points.map(({ value, isWarning }) => ({
      value: value - scale.minimum,
      dataPointColor: isWarning ? colors.danger : colors.chart,
    })),
    color: colors.chart,
    thickness: 2.5,
  };

  function renderSeries(width: number): ReactNode {
    const slotWidth = width / points.length;
    return (
      <LineSeries
        {...SERIES_ONLY_PROPS}
        dataSet={[...limitLines, valueLine]}
        width={width}
        height={height}
        maxValue={scale.step * scale.sectionCount}
        noOfSections={scale.sectionCount}
        spacing={slotWidth}
        initialSpacing={slotWidth / 2}
      />
    );
  }

  return <ChartFrame {...props} height={height} scale={scale} renderSeries={renderSeries} />;
}
