export const MAX_VOICE_NOTE_SECONDS = 5 * 60;
export const WAVEFORM_BAR_COUNT = 32;

const SILENCE_DECIBELS = -60;

/** Converts a reading in dBFS to a percentage. */
export function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.round(Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS)) * 100);
}

/** Resamples `levels` to WAVEFORM_BAR_COUNT bars, each the peak of its interval. */
export function buildWaveform(levels: number[]): number[] {
  const levelsPerBar = levels.length / WAVEFORM_BAR_COUNT;
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) =>
    Math.max(0, ...levels.slice(Math.floor(index * levelsPerBar), Math.ceil((index + 1) * levelsPerBar))),
  );
}
