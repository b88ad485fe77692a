import { lazy } from 'react';

// The web export loads the chart library on first use, which keeps it out of the launch bundle.
export const BarSeries = lazy(async () => ({
  default: (await import('react-native-gifted-charts')).BarChart,
}));
export const LineSeries = lazy(async () => ({
  default: (await import('react-native-gifted-charts')).LineChart,
}));
