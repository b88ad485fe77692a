import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { createStylesHook } from '../../context/theme';
import { useSuggestedAction } from '../../hooks/copilot/useSuggestedAction';
import type { IconName } from '../../theme/appearance';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import type { SuggestedAction } from '../../types/copilot';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';

const ICONS: Record<SuggestedAction['kind'], IconName> = {
  create_work_order: 'add-circle-outline',
  add_checklist_item: 'checkbox-outline',
  add_part: 'cube-outline',
  schedule_check: 'repeat',
  open_source: 'open-outline',
};

type Props = { action: SuggestedAction; isCentred?: boolean };

export function SuggestedActionButton({ action, isCentred }: Props): ReactNode {
  const styles = useStyles();
  const { runAction, createdId, rejectionMessage } = useSuggestedAction(action);
  if (rejectionMessage) return <ErrorNotice message={rejectionMessage} />;
  if (createdId) return <ActionOutcome action={action} createdId={createdId} />;
  return (
    <Touchable label={action.label} onPress={runAction} style={[styles.button, isCentred && styles.centred]}>
      <Icon name={ICONS[action.kind]} tone="blue" />
      <AppText variant={isCentred ? 'bodyStrong' : 'label'} tone="blue">
        {action.label}
      </AppText>
    </Touchable>
  );
}

function ActionOutcome({ action, createdId }: { action: SuggestedAction; createdId: string }): ReactNode {
  const navigation = useNavigation();

  if (action.kind === 'create_work_order') {
    const openWorkOrder = (): void => navigation.navigate('WorkOrderDetail', { id: createdId });
    return (
      <Notice tone="green" icon="checkmark-circle" message="Work order created" onPress={openWorkOrder} />
    );
  }
  const message = action.kind === 'add_part' ? 'Added to the parts used' : 'Added to the checklist';
  return <Notice tone="green" icon="checkmark-circle" message={message} />;
}

const useStyles = createStylesHook(({ tones }) => ({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: tones.blue.tint,
  },
  centred: { justifyContent: 'center' },
}));
