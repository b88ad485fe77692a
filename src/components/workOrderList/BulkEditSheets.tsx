import type { ReactNode } from 'react';
import { object, string } from 'yup';

import { canAccessSite } from '../../domain/permissions';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useRecords } from '../../hooks/records/useRecords';
import { useForm } from '../../hooks/useForm';
import { UserFacingError } from '../../services/describeError';
import type { MutationInput, Schemas, WorkOrder } from '../../types/api';
import { AppText } from '../ui/AppText';
import { DateTimeField } from '../ui/fields/DateTimeField';
import { FormSheet } from '../ui/FormSheet';
import { AssigneeField } from '../workOrderEditor/AssigneeField';

type Props = {
  workOrders: WorkOrder[];
  subject: string;
  onSave(mutations: MutationInput[]): Promise<void>;
  onClose(): void;
};

const rescheduleSchema = object({ dueAt: string().required('Choose a date and time') });

function buildUpdates(workOrders: WorkOrder[], fields: Schemas['WorkOrderFields']): MutationInput[] {
  return workOrders.map(({ id }) => ({ type: 'work_order.update', payload: { id, fields } }));
}

export function BulkAssignSheet({ workOrders, subject, onSave, onClose }: Props): ReactNode {
  const members = useRecords('members');
  const form = useForm<{ assigneeIds: string[] }>({
    initialValues: { assigneeIds: [] },
    async onSubmit(fields) {
      const ineligibleMember = members.find(
        (member) =>
          fields.assigneeIds.includes(member.id) &&
          workOrders.some(({ siteId }) => !canAccessSite(member, siteId)),
      );
      if (ineligibleMember)
        throw new UserFacingError(
          `${ineligibleMember.displayName} does not work at every site in this selection`,
        );
      await onSave(buildUpdates(workOrders, fields));
    },
  });
  return (
    <FormSheet
      title={`Assign ${subject}`}
      form={form}
      submitLabel={form.values.assigneeIds.length > 0 ? 'Save' : 'Remove all assignees'}
      submitVariant={form.values.assigneeIds.length > 0 ? 'primary' : 'outline'}
      onClose={onClose}
    >
      <AppText color="textSecondary">The people you choose replace the current assignees.</AppText>
      <AssigneeField siteId={workOrders[0]?.siteId ?? ''} {...form.bindField('assigneeIds')} />
    </FormSheet>
  );
}

export function BulkRescheduleSheet({ workOrders, subject, onSave, onClose }: Props): ReactNode {
  const timezone = useSiteTimezone(workOrders[0]?.siteId);
  const form = useForm<{ dueAt: string | null }>({
    initialValues: { dueAt: null },
    schema: rescheduleSchema,
    onSubmit: (fields) => onSave(buildUpdates(workOrders, fields)),
  });
  return (
    <FormSheet title={`Reschedule ${subject}`} form={form} submitLabel="Save" onClose={onClose}>
      <DateTimeField label="Due date" timezone={timezone} {...form.bindField('dueAt')} />
    </FormSheet>
  );
}
