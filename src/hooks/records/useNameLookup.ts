import { useRecordMap } from './useRecords';

/** Returns a function that resolves the id of a member, a site or an asset to its name. */
export function useNameLookup(): (id: string) => string {
  const members = useRecordMap('members');
  const sites = useRecordMap('sites');
  const assets = useRecordMap('assets');
  return (id) => members.get(id)?.displayName ?? sites.get(id)?.name ?? assets.get(id)?.name ?? 'Unknown';
}
