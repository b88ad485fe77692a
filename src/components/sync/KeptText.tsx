import type { ReactNode } from 'react';

import { createStylesHook } from '../../context/theme';
import { isClosed } from '../../domain/workOrders/transitions';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useAction } from '../../hooks/useAction';
import { useCopyText } from '../../hooks/useCopyText';
import { radius, spacing } from '../../theme/tokens';
import type { WorkOrder } from '../../types/api';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';

/** The text of rejected changes. A closed work order still accepts it as a comment. */
export function KeptText({ text, workOrder }: { text: string; workOrder: WorkOrder | undefined }): ReactNode {
  const styles = useStyles();
  const saveMutations = useSaveMutations();
  const copyText = useCopyText();
  const comment = useAction((workOrderId: string) =>
    saveMutations({ type: 'comment.add', payload: { workOrderId, text } }),
  );
  const isCommented = workOrder?.activity.some(
    ({ kind, details }) => kind === 'commented' && details.text === text.trim(),
  );
  return (
    <Column style={styles.quote}>
      <AppText variant="small" selectable style={styles.text}>
        {text}
      </AppText>
      <Row gap="sm" wrap>
        <Button variant="link" icon="copy-outline" label="Copy" onPress={() => copyText(text)} />
        {isCommented && <Badge label="Saved as a comment" tone="green" icon="checkmark" />}
        {workOrder && isClosed(workOrder) && !isCommented && (
          <Button
            variant="link"
            icon="chatbubble-outline"
            label="Save as a comment"
            onPress={() => comment.runAction(workOrder.id)}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  quote: {
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  text: { paddingHorizontal: spacing.sm, paddingTop: spacing.md },
}));
