import type { ReactNode } from 'react';
import { object } from 'yup';

import { useConfirmation } from '../../context/confirmation';
import { parseQuantity, positiveQuantitySchema } from '../../domain/inventory/quantities';
import type { Part, PartUsage } from '../../domain/inventory/types';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { Button } from '../ui/Button';
import { NumberField } from '../ui/fields/NumberField';
import { FormSheet } from '../ui/FormSheet';

type Props = { usage: PartUsage; part: Part; onClose(): void };

const schema = object({ qty: positiveQuantitySchema });

export function PartUsageSheet(props: Props): ReactNode {
  const { usage, part, onClose } = props;
  const saveMutations = useSaveMutations();
  const form = useForm({
    initialValues: { qty: String(usage.qty) },
    schema,
    async onSubmit(values) {
      const payload = { id: usage.id, workOrderId: usage.workOrderId, qty: parseQuantity(values.qty) };
      if (payload.qty !== usage.qty) await saveMutations({ type: 'part_usage.update', payload });
      onClose();
    },
  });
  return (
    <FormSheet title={part.name} form={form} submitLabel="Save quantity" onClose={onClose}>
      <NumberField
        label="Quantity"
        trailing={part.unit}
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
        {...form.bindField('qty')}
      />
      <RemoveUsageButton {...props} />
    </FormSheet>
  );
}

/** A separate component, so that its confirmation uses the enclosing sheet's dialog. */
function RemoveUsageButton({ usage: { id, workOrderId }, part, onClose }: Props): ReactNode {
  const saveMutations = useSaveMutations();
  const requestConfirmation = useConfirmation();
  const removal = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this part?',
      message: `“${part.name}” will no longer count as used on this work order.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveMutations({ type: 'part_usage.remove', payload: { id, workOrderId } });
    onClose();
  });
  return (
    <Button
      variant="outline"
      icon="trash-outline"
      label="Remove from work order"
      onPress={removal.runAction}
    />
  );
}
