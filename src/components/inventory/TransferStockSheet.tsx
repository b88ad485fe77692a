import type { ReactNode } from 'react';
import { object, ref, string } from 'yup';

import { useToast } from '../../context/toast';
import type { InventoryItem } from '../../domain/inventory/inventoryItems';
import { createWithdrawalSchema, parseQuantity } from '../../domain/inventory/quantities';
import { getOnHandQty } from '../../domain/inventory/stockLevels';
import { longTextSchema } from '../../domain/validation';
import { useSortedSites } from '../../hooks/inventory/useSortedSites';
import { useAccessibleSites } from '../../hooks/organisation/useOrganisation';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useForm } from '../../hooks/useForm';
import type { Site } from '../../types/api';
import { formatNumber } from '../../utils/numbers';
import { NumberField } from '../ui/fields/NumberField';
import { PickerField } from '../ui/fields/PickerField';
import { TextField } from '../ui/fields/TextField';
import { FormSheet } from '../ui/FormSheet';
import type { Option } from '../ui/options';

type Props = { item: InventoryItem; initialSiteId: string; onClose(): void };
type TransferValues = { sourceSiteId: string; destinationSiteId: string; qty: string; note: string };

export function TransferStockSheet({ item: { part, stock }, initialSiteId, onClose }: Props): ReactNode {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  const sourceSites = useAccessibleSites();
  const sites = useSortedSites();
  const getSiteQty = (siteId: string): number => getOnHandQty(stock, { partId: part.id, siteId });
  const buildOption = ({ id, name }: Site): Option => ({
    value: id,
    label: `${name} · ${formatNumber(getSiteQty(id))} on hand`,
  });

  const form = useForm<TransferValues>({
    initialValues: {
      sourceSiteId: initialSiteId,
      destinationSiteId: sites.find(({ id }) => id !== initialSiteId)?.id ?? initialSiteId,
      qty: '',
      note: '',
    },
    schema: object({
      destinationSiteId: string().notOneOf([ref('sourceSiteId')], 'Choose a different site'),
      qty: createWithdrawalSchema<TransferValues>(({ sourceSiteId }) => getSiteQty(sourceSiteId)),
      note: longTextSchema,
    }),
    async onSubmit({ qty, note, ...siteIds }) {
      await saveMutations({
        type: 'stock.transfer',
        payload: { partId: part.id, ...siteIds, qty: parseQuantity(qty), note: note.trim() || null },
      });
      showToast('Stock transferred');
      onClose();
    },
  });
  return (
    <FormSheet title="Transfer stock" form={form} submitLabel="Save transfer" onClose={onClose}>
      <PickerField label="From" options={sourceSites.map(buildOption)} {...form.bindField('sourceSiteId')} />
      <PickerField label="To" options={sites.map(buildOption)} {...form.bindField('destinationSiteId')} />
      <NumberField label="Quantity" trailing={part.unit} {...form.bindField('qty')} />
      <TextField label="Note (optional)" returnKeyType="done" {...form.bindField('note')} />
    </FormSheet>
  );
}
