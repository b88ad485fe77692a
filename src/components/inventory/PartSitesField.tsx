import type { ReactNode } from 'react';

import { findSiteFieldError, type PartSiteField, type PartSiteValues } from '../../domain/inventory/partForm';
import type { FieldBinding } from '../../hooks/useForm';
import { Card } from '../ui/Card';
import { FieldRow } from '../ui/fields/FieldRow';
import { NumberField } from '../ui/fields/NumberField';
import { TextField } from '../ui/fields/TextField';
import { Column } from '../ui/Layout';

type Props = FieldBinding<PartSiteValues[]> & {
  hasOpeningQty: boolean;
  unit: string;
  onSubmitEditing(): void;
};

export function PartSitesField({
  value: sites,
  onChange,
  error,
  submitCount,
  hasOpeningQty,
  unit,
  onSubmitEditing,
}: Props): ReactNode {
  const bindInput = (site: PartSiteValues, name: PartSiteField) => ({
    value: site[name],
    onChange: (text: string) =>
      onChange(sites.map((other) => (other === site ? { ...site, [name]: text } : other))),
    error: error && findSiteFieldError(site, name),
    submitCount,
    onSubmitEditing,
  });
  return (
    <Card title="Where it is kept">
      <Column gap="md">
        {sites.map((site) => (
          <FieldRow key={site.siteId} minFieldWidth={140}>
            <TextField
              label={`Bin at ${site.siteName}`}
              autoCapitalize="characters"
              autoCorrect={false}
              {...bindInput(site, 'binLocation')}
            />
            {hasOpeningQty && (
              <NumberField
                label={`Stock at ${site.siteName}`}
                trailing={unit}
                {...bindInput(site, 'openingQty')}
              />
            )}
          </FieldRow>
        ))}
      </Column>
    </Card>
  );
}
