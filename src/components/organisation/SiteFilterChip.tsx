import type { ReactNode } from 'react';

import { useAccessibleSites } from '../../hooks/organisation/useOrganisation';
import { FilterChip } from '../ui/FilterChip';
import { listRecordOptions } from '../ui/options';

/** Renders nothing for a member of one site. */
export function SiteFilterChip(props: { values: string[]; onChange(siteIds: string[]): void }): ReactNode {
  const sites = useAccessibleSites();
  return sites.length > 1 && <FilterChip label="Site" options={listRecordOptions(sites)} {...props} />;
}
