import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { UnsavedRecordingNotice } from './UnsavedRecordingNotice';
import { isClosed } from '../../domain/workOrders/transitions';
import { useAttachPhotos } from '../../hooks/media/useAttachPhotos';
import { useVoiceNoteRecorder } from '../../hooks/workOrders/useVoiceNoteRecorder';
import type { IconName } from '../../theme/appearance';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import type { WorkOrder } from '../../types/api';
import { usePhotoPicker } from '../media/usePhotoPicker';
import { MicrophoneNotice, VoiceRecorderPanel } from '../media/VoiceRecorderPanel';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Touchable, type TouchableProps } from '../ui/Touchable';

type Props = { workOrder: WorkOrder; onAddPart(): void; onComment(): void };

export function QuickActionBar({ workOrder, onAddPart, onComment }: Props): ReactNode {
  const attachPhotos = useAttachPhotos();
  const { chooseSource, picker } = usePhotoPicker({ onPick: (files) => attachPhotos(workOrder, files) });
  const { recorder, holdState, label, pressProps } = useVoiceNoteRecorder(workOrder);
  return (
    <>
      <MicrophoneNotice {...recorder.permission} />
      <UnsavedRecordingNotice workOrderId={workOrder.id} />
      <VoiceRecorderPanel recorder={recorder} holdState={holdState} />
      <Row wrap style={styles.bar}>
        <QuickAction icon="camera-outline" text="Photo" label="Photo" onPress={chooseSource} />
        <QuickAction
          icon={pressProps.disabled ? 'mic-off-outline' : 'mic-outline'}
          text="Voice"
          label={label}
          {...pressProps}
        />
        {!isClosed(workOrder) && (
          <QuickAction icon="cog-outline" text="Part" label="Add part" onPress={onAddPart} />
        )}
        <QuickAction icon="chatbubble-outline" text="Comment" label="Comment" onPress={onComment} />
      </Row>
      {picker}
    </>
  );
}

export function QuickAction({
  icon,
  text,
  style,
  ...props
}: Omit<TouchableProps, 'children'> & { icon: IconName; text: string }): ReactNode {
  return (
    <Touchable {...props} style={[styles.action, props.disabled && styles.disabled, style]}>
      <Icon name={icon} tone="blue" />
      <AppText variant="captionStrong" tone="blue" selectable={false}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -spacing.sm, marginTop: -spacing.sm, marginBottom: -spacing.xs },
  action: {
    minHeight: TOUCH_TARGET,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  disabled: { opacity: 0.45 },
});
