import type { ReactNode } from 'react';
import { object } from 'yup';

import { CompletionSummary } from './CompletionSummary';
import { SignatureField } from './SignatureField';
import { useToast } from '../../context/toast';
import { durationSchema, longTextSchema } from '../../domain/validation';
import { isRunning } from '../../domain/workOrders/timeEntries';
import { useAssetCompletion } from '../../hooks/assets/useAssetCompletion';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useNameLookup } from '../../hooks/records/useNameLookup';
import { useRecord } from '../../hooks/records/useRecords';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useForm } from '../../hooks/useForm';
import { playSuccessHaptic } from '../../services/haptics';
import type { WorkOrder } from '../../types/api';
import { parseMinutes } from '../../utils/duration';
import { AssetCompletionFields } from '../assets/AssetCompletionFields';
import { AppText } from '../ui/AppText';
import { TextField } from '../ui/fields/TextField';
import { FormSheet } from '../ui/FormSheet';
import { Notice } from '../ui/Notice';

const completionSchema = object({ notes: longTextSchema, downtime: durationSchema });
const commentSchema = object({ notes: longTextSchema.trim().required('There are no notes to keep') });

export function CompletionSheet({
  workOrder,
  onClose,
}: {
  workOrder: WorkOrder;
  onClose(): void;
}): ReactNode {
  const { id, timeEntries } = workOrder;
  const { userId, displayName } = useCurrentMember();
  const getName = useNameLookup();
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  const assetCompletion = useAssetCompletion(workOrder);
  // Another member can complete, pause, cancel or delete the work order while this sheet is open.
  const canComplete = useRecord('workOrders', id)?.status === 'in_progress';
  const form = useForm({
    initialValues: { ...assetCompletion.initialValues, notes: '', svgPath: '' },
    schema: canComplete ? completionSchema : commentSchema,
    async onSubmit(values) {
      const notes = values.notes.trim();
      if (canComplete) {
        const payload = {
          id,
          signature: { signerName: displayName, svgPath: values.svgPath || undefined },
          completionNotes: notes || null,
          isFailure: values.isFailure,
          downtimeMinutes: parseMinutes(values.downtime),
        };
        await saveMutations(
          { type: 'work_order.complete', payload },
          ...assetCompletion.listMutations(values),
        );
        playSuccessHaptic();
        showToast('Work order completed');
      } else {
        await saveMutations({ type: 'comment.add', payload: { workOrderId: id, text: notes } });
      }
      onClose();
    },
  });
  const isOutdated = !canComplete && !form.isSubmitting;
  const otherTimers = timeEntries.filter((entry) => isRunning(entry) && entry.userId !== userId);
  return (
    <FormSheet
      title="Complete work order"
      form={form}
      submitLabel={isOutdated ? 'Keep notes as a comment' : 'Sign and complete'}
      submitVariant={isOutdated ? 'primary' : 'success'}
      submitIcon={isOutdated ? 'chatbubble' : 'checkmark-circle'}
      onClose={onClose}
    >
      {isOutdated ? (
        <Notice
          tone="amber"
          icon="warning"
          message="Someone changed this work order just now, and it is no longer in progress."
        />
      ) : (
        <CompletionSummary workOrder={workOrder} />
      )}
      {otherTimers.length > 0 && (
        <AppText variant="small" color="textSecondary">
          {`Completing also stops the timer of ${otherTimers.map((entry) => getName(entry.userId)).join(', ')}.`}
        </AppText>
      )}
      <TextField multiline label="What did you do?" {...form.bindField('notes')} />
      {!isOutdated && (
        <>
          <AssetCompletionFields
            completion={assetCompletion}
            isFailure={form.bindField('isFailure')}
            downtime={form.bindField('downtime')}
            isAssetRunning={form.bindField('isAssetRunning')}
          />
          <SignatureField signerName={displayName} {...form.bindField('svgPath')} />
        </>
      )}
    </FormSheet>
  );
}
