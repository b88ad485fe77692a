import { parseDecimal } from './numbers';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const CLOCK_PATTERN = /^(\d+):([0-5]\d)$/;
const UNIT_PATTERN =
  /^(?:([\d.,]+)\s*d(?:ays?)?)?\s*(?:([\d.,]+)\s*h(?:ours?|rs?)?)?\s*(?:(\d+)\s*(?:m|mins?|minutes?)?)?$/;

/** Formats 200 as "3 h 20 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(Math.round(totalMinutes) / 60);
  const minutes = Math.round(totalMinutes) % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Parses "45", "1:30", "1,5 h", "3 h 20 min" or "2 d" to minutes. Returns null for any other text. */
export function parseMinutes(text: string): number | null {
  const normalisedText = text.trim().toLowerCase().replace(CLOCK_PATTERN, '$1h$2');
  const match = normalisedText ? UNIT_PATTERN.exec(normalisedText) : null;
  if (!match) return null;
  const [days, hours, minutes] = [1, 2, 3].map((group) => parseDecimal(match[group] ?? '0'));
  if (days == null || hours == null || minutes == null) return null;
  return Math.round((days * 24 + hours) * 60 + minutes);
}
