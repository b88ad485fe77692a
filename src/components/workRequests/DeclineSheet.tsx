import type { ReactNode } from 'react';
import { object } from 'yup';

import { longTextSchema } from '../../domain/validation';
import type { WorkRequest } from '../../domain/workRequests/presentation';
import { useOnlineWrite } from '../../hooks/sync/useOnlineWrite';
import { useForm } from '../../hooks/useForm';
import { TextField } from '../ui/fields/TextField';
import { FormSheet } from '../ui/FormSheet';

export function DeclineSheet({ request, onClose }: { request: WorkRequest; onClose(): void }): ReactNode {
  const writeOnline = useOnlineWrite();
  const form = useForm({
    initialValues: { reason: '' },
    schema: object({ reason: longTextSchema }),
    async onSubmit({ reason }) {
      const options = { path: { request_id: request.id }, body: { reason: reason.trim() || null } };
      await writeOnline((api) => api.sendRequest('post', '/work-requests/{request_id}/decline', options));
      onClose();
    },
  });

  return (
    <FormSheet
      needsConnection
      title={`Decline the request from ${request.requesterName}?`}
      form={form}
      submitLabel="Decline request"
      submitVariant="danger"
      onClose={onClose}
    >
      <TextField
        multiline
        label="Reason"
        hint="Optional. Only managers see it."
        {...form.bindField('reason')}
      />
    </FormSheet>
  );
}
