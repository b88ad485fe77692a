import type { ReactNode } from 'react';

import { WarehouseSitesField } from './WarehouseSitesField';
import { ERP_KIND_GUIDES, hasStoredConnection, type ErpLink } from '../../domain/inventory/erpLink';
import { useErpLinkForm } from '../../hooks/inventory/useErpLinkForm';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import { formatCount } from '../../utils/text';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { PasswordField } from '../ui/fields/PasswordField';
import { PickerField } from '../ui/fields/PickerField';
import { TextField } from '../ui/fields/TextField';
import { FormScreen } from '../ui/FormScreen';
import { Column } from '../ui/Layout';
import { ErrorNotice, Notice } from '../ui/Notice';
import { listEnumOptions } from '../ui/options';

export function ErpLinkForm({ link, onSaved }: { link: ErpLink | null; onSaved(): void }): ReactNode {
  const isOnline = useIsOnline();
  const { form, testResult, isTesting, testConnection } = useErpLinkForm(link, onSaved);
  const guide = ERP_KIND_GUIDES[form.values.kind];
  const isStoredConnection = hasStoredConnection(link, form.values);
  const successfulTest = testResult?.failure ? undefined : testResult;
  const lastListing = successfulTest ?? (isStoredConnection ? link?.lastSummary : undefined);
  return (
    <FormScreen
      title={link ? 'Edit ERP link' : 'Link your ERP'}
      form={form}
      submitLabel="Save and sync"
      needsConnection
    >
      <Card title="Connection">
        <Column gap="md">
          <PickerField
            label="System"
            options={listEnumOptions(ERP_KIND_GUIDES)}
            {...form.bindField('kind')}
          />
          <TextField
            label="Address"
            placeholder={guide.exampleEndpoint}
            inputMode="url"
            autoComplete="off"
            autoCapitalize="none"
            autoCorrect={false}
            {...form.bindField('endpoint')}
          />
          <PasswordField
            label="Secret"
            hint={isStoredConnection ? 'A secret is saved. Leave this empty to keep it.' : guide.secretHint}
            autoComplete="new-password"
            returnKeyType="go"
            onSubmitEditing={testConnection}
            {...form.bindField('secret')}
          />
          <Button
            variant="secondary"
            icon="pulse"
            label="Test connection"
            disabled={!isOnline}
            isLoading={isTesting}
            onPress={testConnection}
          />
          <ErrorNotice message={testResult?.failure?.message} />
          {successfulTest && (
            <Notice
              tone="green"
              icon="checkmark-circle"
              title="Connected."
              message={`Read ${formatCount(successfulTest.rowCount, 'stock row')} from ${formatCount(successfulTest.warehouses.length, 'warehouse')}.`}
            />
          )}
        </Column>
      </Card>
      <WarehouseSitesField warehouses={lastListing?.warehouses ?? []} {...form.bindField('warehouseSites')} />
    </FormScreen>
  );
}
