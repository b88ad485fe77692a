/** Formats seconds as minutes and seconds, or minutes as hours and minutes: 107 gives "1:47". */
export function formatClock(unitCount: number): string {
  return `${Math.floor(unitCount / 60)}:${String(Math.floor(unitCount % 60)).padStart(2, '0')}`;
}
