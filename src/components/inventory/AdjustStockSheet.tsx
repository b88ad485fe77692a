import type { ReactNode } from 'react';

import { useToast } from '../../context/toast';
import {
  buildAdjustmentMutation,
  computeAdjustmentDelta,
  createAdjustmentSchema,
  type AdjustmentReason,
  type AdjustmentValues,
} from '../../domain/inventory/adjustments';
import type { InventoryItem } from '../../domain/inventory/inventoryItems';
import { formatQuantity, MOVEMENT_APPEARANCES } from '../../domain/inventory/presentation';
import { sumQuantities } from '../../domain/inventory/quantities';
import { getOnHandQty } from '../../domain/inventory/stockLevels';
import { computeTakenQty } from '../../domain/inventory/usages';
import { useAccessibleSites } from '../../hooks/organisation/useOrganisation';
import { useRecords } from '../../hooks/records/useRecords';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { useForm } from '../../hooks/useForm';
import { formatNumber, parseDecimal } from '../../utils/numbers';
import { Chip } from '../ui/Chip';
import { FieldRow } from '../ui/fields/FieldRow';
import { NumberField } from '../ui/fields/NumberField';
import { PickerField } from '../ui/fields/PickerField';
import { TextField } from '../ui/fields/TextField';
import { FormSheet } from '../ui/FormSheet';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { listRecordOptions, type Option } from '../ui/options';

type Props = { item: InventoryItem; initialSiteId: string; initialQty?: number; onClose(): void };

const REASONS: AdjustmentReason[] = ['received', 'counted', 'damaged', 'other'];
const QUANTITY_LABELS: Record<AdjustmentReason, string> = {
  received: 'Quantity received',
  counted: 'Quantity on the shelf',
  damaged: 'Quantity damaged',
  other: 'Quantity',
};
const DIRECTION_OPTIONS: Option<AdjustmentValues['direction']>[] = [
  { value: 'add', label: 'Add to stock' },
  { value: 'remove', label: 'Remove from stock' },
];

export function AdjustStockSheet({
  item: { part, stock },
  initialSiteId,
  initialQty,
  onClose,
}: Props): ReactNode {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  const { isPhone } = useBreakpoint();
  const sites = useAccessibleSites();
  const workOrders = useRecords('workOrders');
  const getPosition = ({ siteId }: AdjustmentValues) => ({
    onHandQty: getOnHandQty(stock, { partId: part.id, siteId }),
    takenQty: computeTakenQty(workOrders, { partId: part.id, siteId }),
  });

  const form = useForm<AdjustmentValues>({
    initialValues: {
      siteId: initialSiteId,
      reason: 'received',
      direction: 'add',
      qty: String(initialQty ?? ''),
      note: '',
    },
    schema: createAdjustmentSchema((values) => getPosition(values).onHandQty),
    async onSubmit(values) {
      await saveMutations(buildAdjustmentMutation(part.id, values));
      showToast('Stock adjusted');
      onClose();
    },
  });

  const { reason, qty } = form.values;
  const position = getPosition(form.values);
  const newQty = sumQuantities([position.onHandQty, computeAdjustmentDelta(form.values, position)]);
  const outcome = parseDecimal(qty) !== null && newQty >= 0 ? `, ${formatNumber(newQty)} after this` : '';
  return (
    <FormSheet title="Adjust stock" form={form} submitLabel="Save adjustment" onClose={onClose}>
      <Column role="radiogroup" aria-label="Reason">
        <FieldRow minFieldWidth={isPhone ? 130 : 100}>
          {REASONS.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={MOVEMENT_APPEARANCES[value].label}
              isSelected={value === reason}
              onPress={() => form.setValues({ reason: value })}
            />
          ))}
        </FieldRow>
      </Column>
      {sites.length > 1 && (
        <PickerField label="Site" options={listRecordOptions(sites)} {...form.bindField('siteId')} />
      )}
      {reason === 'other' && (
        <PickerField label="Change" options={DIRECTION_OPTIONS} {...form.bindField('direction')} />
      )}
      <NumberField
        label={QUANTITY_LABELS[reason]}
        hint={`${part.name}: ${formatNumber(position.onHandQty)} on hand now${outcome}`}
        trailing={part.unit}
        {...form.bindField('qty')}
      />
      {reason === 'counted' && position.takenQty > 0 && (
        <Notice
          tone="blue"
          icon="information-circle"
          title={`${formatQuantity(position.takenQty, part.unit)} taken for unfinished work.`}
          message="Count only what is on the shelf. The rest is deducted when that work is completed."
        />
      )}
      <TextField
        label={reason === 'other' ? 'Why?' : 'Note (optional)'}
        returnKeyType="done"
        {...form.bindField('note')}
      />
    </FormSheet>
  );
}
