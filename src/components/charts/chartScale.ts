export type ChartScale = { minimum: number; step: number; sectionCount: number };

const TARGET_SECTION_COUNT = 4;

/** Computes a value axis with round steps of at least `minimumStep` that covers all of `values`. */
export function computeChartScale(values: number[], minimumStep = 0): ChartScale {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const roughStep = Math.max((highest - lowest) / TARGET_SECTION_COUNT, minimumStep) || 1;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= roughStep) ?? 10);
  const minimum = Math.floor(lowest / step) * step;
  return { minimum, step, sectionCount: Math.max(2, Math.ceil((highest - minimum) / step)) };
}
