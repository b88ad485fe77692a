import type { ReactNode } from 'react';

import { useAccessibleSites } from '../../hooks/organisation/useOrganisation';
import { FilterChip } from '../ui/FilterChip';
import { listRecordOptions } from '../ui/options';

type Props = {
  values: string[];
  isMultiple?: boolean;
  emptyLabel?: string;
  onChange(siteIds: string[]): void;
};

/** Renders nothing for a member of one site. */
export function SiteFilterChip(props: Props): ReactNode {
  const sites = useAccessibleSites();
  return (
    sites.length > 1 && (
      <FilterChip label="Site" emptyLabel="All sites" options={listRecordOptions(sites)} {...props} />
    )
  );
}
