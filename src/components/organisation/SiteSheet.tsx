import type { ReactNode } from 'react';

import { TimezoneField } from './TimezoneField';
import { siteSchema } from '../../domain/sites';
import { useOnlineWrite } from '../../hooks/sync/useOnlineWrite';
import { useForm } from '../../hooks/useForm';
import type { Site } from '../../types/api';
import { DEVICE_TIMEZONE } from '../../utils/dates';
import { TextField } from '../ui/fields/TextField';
import { FormSheet } from '../ui/FormSheet';

export function SiteSheet({ site, onClose }: { site?: Site; onClose(): void }): ReactNode {
  const writeOnline = useOnlineWrite();
  const form = useForm({
    initialValues: { name: site?.name ?? '', timezone: site?.timezone ?? DEVICE_TIMEZONE },
    schema: siteSchema,
    async onSubmit(body) {
      await writeOnline((api) =>
        site
          ? api.sendRequest('patch', '/sites/{site_id}', { path: { site_id: site.id }, body })
          : api.sendRequest('post', '/sites', { body }),
      );
      onClose();
    },
  });
  return (
    <FormSheet
      title={site ? 'Edit site' : 'New site'}
      form={form}
      submitLabel="Save site"
      needsConnection
      onClose={onClose}
    >
      <TextField label="Site name" autoCapitalize="words" {...form.bindField('name')} />
      <TimezoneField {...form.bindField('timezone')} />
    </FormSheet>
  );
}
