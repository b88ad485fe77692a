import type { ReactNode } from 'react';

import { useToast } from '../../context/toast';
import { workOrderSchema } from '../../domain/workOrderEditor/formValues';
import { PRIORITY_APPEARANCES } from '../../domain/workOrders/presentation';
import { suggestTitle, type WorkRequest } from '../../domain/workRequests/presentation';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useOnlineWrite } from '../../hooks/sync/useOnlineWrite';
import { useForm } from '../../hooks/useForm';
import type { Schemas } from '../../types/api';
import { AssetField } from '../assets/AssetField';
import { DateTimeField } from '../ui/fields/DateTimeField';
import { FieldRow } from '../ui/fields/FieldRow';
import { PickerField } from '../ui/fields/PickerField';
import { TextField } from '../ui/fields/TextField';
import { FormSheet } from '../ui/FormSheet';
import { listEnumOptions } from '../ui/options';
import { AssigneeField } from '../workOrderEditor/AssigneeField';

export function ApprovalSheet({ request, onClose }: { request: WorkRequest; onClose(): void }): ReactNode {
  const writeOnline = useOnlineWrite();
  const showToast = useToast();
  const timezone = useSiteTimezone(request.siteId);
  const form = useForm<Required<Schemas['ApprovalRequest']>>({
    initialValues: {
      title: suggestTitle(request),
      assetId: null,
      priority: 'medium',
      assigneeIds: [],
      dueAt: null,
    },
    schema: workOrderSchema.pick(['title']),
    async onSubmit(body) {
      const path = { request_id: request.id };
      await writeOnline((api) =>
        api.sendRequest('post', '/work-requests/{request_id}/approve', { path, body }),
      );
      onClose();
      showToast('Work order created');
    },
  });

  return (
    <FormSheet
      needsConnection
      title="Approve request"
      form={form}
      submitLabel="Create work order"
      onClose={onClose}
    >
      <TextField label="Title" returnKeyType="done" {...form.bindField('title')} />
      <AssetField siteId={request.siteId} {...form.bindField('assetId')} />
      <AssigneeField siteId={request.siteId} {...form.bindField('assigneeIds')} />
      <FieldRow>
        <PickerField
          label="Priority"
          options={listEnumOptions(PRIORITY_APPEARANCES)}
          {...form.bindField('priority')}
        />
        <DateTimeField label="Due date" timezone={timezone} {...form.bindField('dueAt')} />
      </FieldRow>
    </FormSheet>
  );
}
