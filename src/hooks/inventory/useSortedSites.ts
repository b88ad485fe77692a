import type { Site } from '../../types/api';
import { compareText } from '../../utils/text';
import { useRecords } from '../records/useRecords';

/** Returns all of the organisation's sites by name, including those that the member does not work at. */
export function useSortedSites(): Site[] {
  return [...useRecords('sites')].sort((left, right) => compareText(left.name, right.name));
}
