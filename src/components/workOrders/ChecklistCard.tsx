import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../context/theme';
import { isClosed, listBlockingItems } from '../../domain/workOrders/transitions';
import { useRecord } from '../../hooks/records/useRecords';
import { useIsChecklistItemPending } from '../../hooks/sync/useQueue';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useGuardedTask } from '../../hooks/useAction';
import { playSelectionHaptic } from '../../services/haptics';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import type { ChecklistItem } from '../../types/api';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CheckboxMark } from '../ui/CheckboxMark';
import { DividedList } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { useRevealRef } from '../ui/RevealScrollView';
import { Touchable } from '../ui/Touchable';

type Props = {
  workOrderId: string;
  /** Each increase highlights the required items that block completion and scrolls to the first. */
  blockedAttemptCount: number;
};

export const ChecklistCard = memo(function ChecklistCard({
  workOrderId,
  blockedAttemptCount,
}: Props): ReactNode {
  const workOrder = useRecord('workOrders', workOrderId);
  if (!workOrder || workOrder.checklist.length === 0) return null;
  const { checklist } = workOrder;
  const doneCount = checklist.filter((item) => item.done).length;
  const blockingItems = listBlockingItems(workOrder);
  const progress = (
    <>
      <ProgressBar label="Checklist progress" fraction={doneCount / checklist.length} color="successFill" />
      <AppText variant="caption" color="textSecondary">{`${doneCount} of ${checklist.length}`}</AppText>
    </>
  );
  return (
    <Card title="Checklist" accessory={progress}>
      <DividedList>
        {checklist.map((item) => (
          <ChecklistRow
            key={item.id}
            workOrderId={workOrderId}
            isLocked={isClosed(workOrder)}
            item={item}
            blockedAttemptCount={blockingItems.includes(item) ? blockedAttemptCount : 0}
          />
        ))}
      </DividedList>
    </Card>
  );
});

type RowProps = Props & { item: ChecklistItem; isLocked: boolean };

const ChecklistRow = memo(function ChecklistRow({
  workOrderId,
  item,
  isLocked,
  blockedAttemptCount,
}: RowProps): ReactNode {
  const styles = useStyles();
  const saveMutations = useSaveMutations();
  const ref = useRevealRef(blockedAttemptCount);
  const isPending = useIsChecklistItemPending(item.id);
  const isHighlighted = blockedAttemptCount > 0;
  const toggleItem = useGuardedTask(async () => {
    await saveMutations({
      type: 'checklist_item.set_done',
      payload: { workOrderId, id: item.id, done: !item.done },
    });
    playSelectionHaptic();
  });
  return (
    <Touchable
      ref={ref}
      role="checkbox"
      label={item.mandatory ? `${item.text}, required` : item.text}
      aria-checked={item.done}
      disabled={isLocked}
      onPress={toggleItem}
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      <CheckboxMark isChecked={item.done} hasError={isHighlighted} />
      <Column grow>
        <AppText color={item.done ? 'textSecondary' : 'text'}>{item.text}</AppText>
        {isHighlighted && (
          <AppText role="alert" variant="captionStrong" tone="red">
            Tick this step before completing
          </AppText>
        )}
      </Column>
      {isPending && (
        <View role="img" aria-label="Pending">
          <Icon name="cloud-upload-outline" size={18} />
        </View>
      )}
      {item.mandatory && !item.done && !isHighlighted && (
        <AppText variant="caption" tone="grey">
          Required
        </AppText>
      )}
    </Touchable>
  );
});

const useStyles = createStylesHook(({ tones }) => ({
  row: {
    minHeight: TOUCH_TARGET + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.small,
  },
  highlighted: { backgroundColor: tones.red.tint },
}));
