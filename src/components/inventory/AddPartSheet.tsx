import { useMemo, useState, type ReactNode } from 'react';
import { object, string, type Schema } from 'yup';

import { PartPicker } from './PartPicker';
import { StockTable } from './StockTable';
import { listPartChoices, searchInventory } from '../../domain/inventory/inventoryItems';
import { parseQuantity, positiveQuantitySchema } from '../../domain/inventory/quantities';
import { findRecentCountTime } from '../../domain/inventory/recentCounts';
import { findStockLevel, getOnHandQty } from '../../domain/inventory/stockLevels';
import { useInventoryItems } from '../../hooks/inventory/useInventoryItems';
import { useAccessibleSites, useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useForm } from '../../hooks/useForm';
import { useNow } from '../../hooks/useNow';
import { UserFacingError } from '../../services/describeError';
import type { WorkOrder } from '../../types/api';
import { formatDayInSentence, formatTime } from '../../utils/dates';
import { generateId } from '../../utils/ids';
import { EmptyState } from '../ui/EmptyState';
import { FieldRow } from '../ui/fields/FieldRow';
import { NumberField } from '../ui/fields/NumberField';
import { PickerField } from '../ui/fields/PickerField';
import { RadioChipField } from '../ui/fields/RadioChipField';
import { SearchField } from '../ui/fields/SearchField';
import { FormSheet } from '../ui/FormSheet';
import { Notice } from '../ui/Notice';
import { listRecordOptions } from '../ui/options';
import { Sheet } from '../ui/Sheet';

const TAKEN_OPTIONS = [
  { value: 'before', label: 'Before the count' },
  { value: 'after', label: 'After the count' },
];

function createSchema(findCountTime: (siteId: string) => string | null): Schema {
  return object({
    qty: positiveQuantitySchema,
    takenWhen: string().when('siteId', ([siteId], schema) =>
      findCountTime(siteId) ? schema.required('Choose one, so that the stock stays right') : schema,
    ),
  });
}

export function AddPartSheet({ workOrder, onClose }: { workOrder: WorkOrder; onClose(): void }): ReactNode {
  const saveMutations = useSaveMutations();
  const sites = useAccessibleSites();
  const timezone = useSiteTimezone(workOrder.siteId);
  const now = useNow();
  const items = useInventoryItems();
  const choices = useMemo(() => listPartChoices(items, workOrder.assetId), [items, workOrder.assetId]);
  const [query, setQuery] = useState('');
  const [chosenPartId, setChosenPartId] = useState('');
  const matches = searchInventory(choices, query);
  const item = matches.find(({ part }) => part.id === chosenPartId) ?? matches[0];

  function findCountTime(siteId: string): string | null {
    const level = item && findStockLevel(item.stock, { partId: item.part.id, siteId });
    return findRecentCountTime(level, workOrder, now);
  }

  const form = useForm({
    initialValues: { qty: '1', siteId: workOrder.siteId, takenWhen: '' },
    schema: createSchema(findCountTime),
    async onSubmit({ qty, siteId, takenWhen }) {
      if (!item) throw new UserFacingError('Choose a part first');
      await saveMutations({
        type: 'part_usage.add',
        payload: {
          id: generateId(),
          workOrderId: workOrder.id,
          partId: item.part.id,
          siteId,
          qty: parseQuantity(qty),
          wasTakenBeforeCount: findCountTime(siteId) ? takenWhen === 'before' : undefined,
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
  const { qty, siteId, takenWhen } = form.values;
  const countTime = findCountTime(siteId);
  const isOffShelf = countTime !== null && takenWhen === 'before';
  const isShort =
    item && !isOffShelf && parseQuantity(qty) > getOnHandQty(item.stock, { partId: item.part.id, siteId });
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
          {countTime && (
            <RadioChipField
              label={`Counted ${formatDayInSentence(countTime, timezone, now)} at ${formatTime(countTime, timezone)}. When did you take it?`}
              options={TAKEN_OPTIONS}
              {...form.bindField('takenWhen')}
            />
          )}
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
