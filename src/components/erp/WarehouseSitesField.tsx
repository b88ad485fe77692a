import { useState, type ReactNode } from 'react';

import type { WarehouseSites } from '../../domain/inventory/erpLink';
import { useAccessibleSites } from '../../hooks/organisation/useOrganisation';
import type { FieldBinding } from '../../hooks/useForm';
import { compareText, createSearchMatcher, normaliseSearchText } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FieldRow } from '../ui/fields/FieldRow';
import { PickerField } from '../ui/fields/PickerField';
import { SearchField } from '../ui/fields/SearchField';
import { listRecordOptions } from '../ui/options';

const MAX_VISIBLE_WAREHOUSE_COUNT = 12;
const UNMAPPED_OPTION = { value: 'none', label: 'Not used' };

export function WarehouseSitesField({
  warehouses,
  value,
  onChange,
}: FieldBinding<WarehouseSites> & { warehouses: string[] }): ReactNode {
  const options = [UNMAPPED_OPTION, ...listRecordOptions(useAccessibleSites())];
  const [query, setQuery] = useState('');
  const siteIds = new Map(Object.entries(value));
  const names = [...new Set([...warehouses, ...siteIds.keys()])].sort(compareText);
  const matchesQuery = createSearchMatcher(query);
  const visibleNames = names
    .filter((name) => matchesQuery(normaliseSearchText(name)))
    .slice(0, MAX_VISIBLE_WAREHOUSE_COUNT);

  function mapWarehouse(name: string, siteId: string): void {
    const entries = Object.entries({ ...value, [name]: siteId });
    onChange(Object.fromEntries(entries.filter(([, id]) => id !== UNMAPPED_OPTION.value)));
  }

  return (
    <Card title="Warehouses">
      <AppText variant="small" color="textSecondary">
        {names.length === 0
          ? 'Test the connection to list the ERP’s warehouses.'
          : 'Choose each warehouse’s site. Warehouses at the same site are added together.'}
      </AppText>
      {names.length > MAX_VISIBLE_WAREHOUSE_COUNT && (
        <SearchField
          label="Search warehouses"
          hint={`Showing ${visibleNames.length} of ${names.length}`}
          value={query}
          onChange={setQuery}
        />
      )}
      {visibleNames.length > 0 && (
        <FieldRow>
          {visibleNames.map((name) => (
            <PickerField
              key={name}
              label={name || 'Unnamed warehouse'}
              options={options}
              value={siteIds.get(name) ?? UNMAPPED_OPTION.value}
              onChange={(siteId) => mapWarehouse(name, siteId)}
            />
          ))}
        </FieldRow>
      )}
    </Card>
  );
}
