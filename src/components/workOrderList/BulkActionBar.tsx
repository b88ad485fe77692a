import { useState, type ReactNode } from 'react';

import { BulkAssignSheet, BulkRescheduleSheet } from './BulkEditSheets';
import { useConfirmation } from '../../context/confirmation';
import { createStylesHook } from '../../context/theme';
import { useToast } from '../../context/toast';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useAction } from '../../hooks/useAction';
import { spacing } from '../../theme/tokens';
import type { MutationInput, WorkOrder } from '../../types/api';
import { formatCount } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';

type Props = { workOrders: WorkOrder[]; onSelectAll(): void; onClose(): void };

export function BulkActionBar({ workOrders, onSelectAll, onClose }: Props): ReactNode {
  const styles = useStyles();
  const saveMutations = useSaveMutations();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'assign' | 'reschedule' | null>(null);
  const subject = formatCount(workOrders.length, 'work order');
  const isEmpty = workOrders.length === 0;

  async function saveChanges(mutations: MutationInput[]): Promise<void> {
    await saveMutations(...mutations);
    showToast(`${subject} updated`);
    onClose();
  }

  const cancellation = useAction(async () => {
    const startedCount = workOrders.filter(({ status }) => status !== 'open').length;
    const warning = startedCount > 0 ? `${formatCount(startedCount, 'is', 'are')} already started. ` : '';
    const isConfirmed = await requestConfirmation({
      title: `Cancel ${subject}?`,
      message: `${warning}Cancelled work moves to Done and cannot be reopened.`,
      confirmLabel: `Cancel ${subject}`,
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed)
      await saveChanges(workOrders.map(({ id }) => ({ type: 'work_order.cancel', payload: { id } })));
  });

  const sheetProps = { workOrders, subject, onSave: saveChanges, onClose: () => setOpenSheet(null) };
  return (
    <Column style={styles.bar}>
      <Row>
        <AppText grow variant="bodyStrong">{`${workOrders.length.toLocaleString()} selected`}</AppText>
        <Button variant="link" label="Select all" onPress={onSelectAll} />
        <IconButton icon="close" label="Stop selecting" onPress={onClose} />
      </Row>
      <Row gap="sm" wrap>
        <Button grow label="Assign" disabled={isEmpty} onPress={() => setOpenSheet('assign')} />
        <Button
          grow
          variant="secondary"
          label="Reschedule"
          disabled={isEmpty}
          onPress={() => setOpenSheet('reschedule')}
        />
        <Button
          grow
          variant="outline"
          label="Cancel jobs"
          disabled={isEmpty}
          onPress={cancellation.runAction}
        />
      </Row>
      {openSheet === 'assign' && <BulkAssignSheet {...sheetProps} />}
      {openSheet === 'reschedule' && <BulkRescheduleSheet {...sheetProps} />}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
