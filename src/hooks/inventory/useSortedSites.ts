import type { Site } from '../../types/api';
import { sortByName } from '../../utils/sorting';
import { useRecords } from '../records/useRecords';

/** Returns all of the organisation's sites by name, including those that the member does not work at. */
export function useSortedSites(): Site[] {
  return sortByName(useRecords('sites'));
}
