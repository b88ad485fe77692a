import type { ReactNode } from 'react';

import { listMemberOptions } from './memberOptions';
import { canAccessSite } from '../../domain/permissions';
import { buildReassignments } from '../../domain/team/reassignment';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useAssignedWorkOrders, useScopedMembers } from '../../hooks/team/useMembers';
import { useUpdateMember } from '../../hooks/team/useUpdateMember';
import { useForm } from '../../hooks/useForm';
import type { Member } from '../../types/api';
import { formatCount } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { SelectField } from '../ui/fields/SelectField';
import { FormSheet } from '../ui/FormSheet';
import { Notice } from '../ui/Notice';

type Props = { member: Member; isDeactivating?: boolean; onClose(): void };

/** Moves `member`'s open work to someone else, after deactivating `member` if `isDeactivating`. */
export function ReassignmentSheet({ member, isDeactivating, onClose }: Props): ReactNode {
  const workOrders = useAssignedWorkOrders(member.id);
  const updateMember = useUpdateMember(member.id);
  const saveMutations = useSaveMutations();
  const candidates = useScopedMembers().filter(
    (other) =>
      other.isActive &&
      other.id !== member.id &&
      workOrders.some(({ siteId }) => canAccessSite(other, siteId)),
  );
  const findCandidate = (userId: string | null): Member | undefined =>
    candidates.find(({ id }) => id === userId);
  const form = useForm<{ replacementId: string | null }>({
    initialValues: { replacementId: null },
    async onSubmit({ replacementId }) {
      if (isDeactivating) await updateMember({ isActive: false });
      await saveMutations(...buildReassignments(workOrders, member.id, findCandidate(replacementId)));
      onClose();
    },
  });
  const replacement = findCandidate(form.values.replacementId);
  const skippedCount = workOrders.filter(
    ({ siteId }) => replacement && !canAccessSite(replacement, siteId),
  ).length;

  return (
    <FormSheet
      title={isDeactivating ? `Deactivate ${member.displayName}?` : 'Reassign open work'}
      form={form}
      submitLabel={isDeactivating ? 'Deactivate' : 'Reassign'}
      submitVariant={isDeactivating ? 'danger' : 'primary'}
      needsConnection={isDeactivating}
      onClose={onClose}
    >
      {isDeactivating && (
        <AppText color="textSecondary">
          They can no longer sign in or sync. Their name stays on their past work, and you can reactivate them
          later.
        </AppText>
      )}
      {workOrders.length > 0 && (
        <SelectField
          isClearable
          label={`Give ${formatCount(workOrders.length, 'open work order')} to`}
          placeholder="Nobody"
          hint="Other assignees stay on the work"
          options={listMemberOptions(candidates)}
          {...form.bindField('replacementId')}
        />
      )}
      {replacement && skippedCount > 0 && (
        <Notice
          tone="amber"
          icon="warning"
          message={`${replacement.displayName} will not get ${formatCount(skippedCount, 'work order')} at sites where they do not work.`}
        />
      )}
    </FormSheet>
  );
}
