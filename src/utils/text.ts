const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

export function compareText(left: string, right: string): number {
  return collator.compare(left, right);
}

/** Orders machine-readable keys by code unit, whatever the locale. */
export function compareKeys(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Removes case and accents, so that "München" matches "munchen". */
export function normaliseSearchText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function listSearchTerms(query: string): string[] {
  return normaliseSearchText(query).split(/\s+/).filter(Boolean);
}

/** Creates a predicate that accepts normalised text containing every word of `query`. */
export function createSearchMatcher(query: string): (normalisedText: string) => boolean {
  const terms = listSearchTerms(query);
  return (normalisedText) => terms.every((term) => normalisedText.includes(term));
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}

export function getInitials(displayName: string): string {
  const initials = displayName
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial ?? '');
  return [initials[0], initials.length > 1 ? initials.at(-1) : ''].join('').toUpperCase();
}

/** Shortens `text` to `maxLength` code points, of which the last is an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length <= maxLength ? text : `${characters.slice(0, maxLength - 1).join('')}…`;
}
