import { useMemo, useState, type ReactNode } from 'react';
import { object } from 'yup';

import { PartPicker } from './PartPicker';
import { StockTable } from './StockTable';
import { listPartChoices, searchInventory } from '../../domain/inventory/inventoryItems';
import { parseQuantity, positiveQuantitySchema } from '../../domain/inventory/quantities';
import { getOnHandQty } from '../../domain/inventory/stockLevels';
import { useInventoryItems } from '../../hooks/inventory/useInventoryItems';
import { useAccessibleSites } from '../../hooks/organisation/useOrganisation';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useForm } from '../../hooks/useForm';
import { UserFacingError } from '../../services/describeError';
import type { WorkOrder } from '../../types/api';
import { generateId } from '../../utils/ids';
import { EmptyState } from '../ui/EmptyState';
import { FieldRow } from '../ui/fields/FieldRow';
import { NumberField } from '../ui/fields/NumberField';
import { PickerField } from '../ui/fields/PickerField';
import { SearchField } from '../ui/fields/SearchField';
import { FormSheet } from '../ui/FormSheet';
import { Notice } from '../ui/Notice';
import { listRecordOptions } from '../ui/options';
import { Sheet } from '../ui/Sheet';

const schema = object({ qty: positiveQuantitySchema });

export function AddPartSheet({ workOrder, onClose }: { workOrder: WorkOrder; onClose(): void }): ReactNode {
  const saveMutations = useSaveMutations();
  const sites = useAccessibleSites();
  const items = useInventoryItems();
  const choices = useMemo(() => listPartChoices(items, workOrder.assetId), [items, workOrder.assetId]);
  const [query, setQuery] = useState('');
  const [chosenPartId, setChosenPartId] = useState('');
  const matches = searchInventory(choices, query);
  const item = matches.find(({ part }) => part.id === chosenPartId) ?? matches[0];

  const form = useForm({
    initialValues: { qty: '1', siteId: workOrder.siteId },
    schema,
    async onSubmit({ qty, siteId }) {
      if (!item) throw new UserFacingError('Choose a part first');
      await saveMutations({
        type: 'part_usage.add',
        payload: {
          id: generateId(),
          workOrderId: workOrder.id,
          partId: item.part.id,
          siteId,
          qty: parseQuantity(qty),
        },
      });
      onClose();
    },
  });

  if (choices.length === 0) {
    return (
      <Sheet title="Add part" onClose={onClose}>
        <EmptyState icon="cog" title="No parts yet" message="Managers add parts under Inventory." />
      </Sheet>
    );
  }
  const { qty, siteId } = form.values;
  const isShort = item && parseQuantity(qty) > getOnHandQty(item.stock, { partId: item.part.id, siteId });
  return (
    <FormSheet
      title="Add part"
      form={form}
      submitLabel="Add to work order"
      submitIcon="add"
      onClose={onClose}
    >
      <SearchField label="Search by name or SKU" value={query} onChange={setQuery} />
      {item ? (
        <>
          <PartPicker
            items={matches}
            selectedItem={item}
            assetId={workOrder.assetId}
            siteId={siteId}
            onChange={setChosenPartId}
          />
          <FieldRow minFieldWidth={150}>
            <NumberField
              label="Quantity"
              trailing={item.part.unit}
              selectTextOnFocus
              onSubmitEditing={form.submitOnDesktop}
              {...form.bindField('qty')}
            />
            {sites.length > 1 && (
              <PickerField
                label="Take from"
                options={listRecordOptions(sites)}
                {...form.bindField('siteId')}
              />
            )}
          </FieldRow>
          <StockTable stock={item.stock} hasBinLocations />
        </>
      ) : (
        <Notice tone="grey" icon="search" title="No matches." message="Try another name or SKU." />
      )}
      {isShort && (
        <Notice
          tone="amber"
          icon="warning"
          message="That is more than is on hand. You will be asked to correct the stock before completing."
        />
      )}
    </FormSheet>
  );
}
