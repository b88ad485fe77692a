import type { ReactNode } from 'react';

import { AuthLayout } from '../../components/accounts/AuthLayout';
import { AuthPrompt } from '../../components/accounts/AuthPrompt';
import { TimezoneField } from '../../components/organisation/TimezoneField';
import { TextField } from '../../components/ui/fields/TextField';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { siteSchema } from '../../domain/sites';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useOnlineWrite } from '../../hooks/sync/useOnlineWrite';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { DEVICE_TIMEZONE } from '../../utils/dates';

export function CreateFirstSiteScreen(): ReactNode {
  const writeOnline = useOnlineWrite();
  const signOut = useAction(useSignOut());
  const form = useForm({
    initialValues: { name: '', timezone: DEVICE_TIMEZONE },
    schema: siteSchema,
    async onSubmit(body) {
      await writeOnline((api) => api.sendRequest('post', '/sites', { body }));
    },
  });
  return (
    <AuthLayout
      title="Create your first site"
      description="A site is a plant, building or depot. You can add more later."
    >
      <TextField
        label="Site name"
        autoCapitalize="words"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
        {...form.bindField('name')}
      />
      <TimezoneField {...form.bindField('timezone')} />
      <SubmitButton form={form} submitLabel="Create site" needsConnection />
      <AuthPrompt question="Wrong account?" label="Sign out" onPress={signOut.runAction} />
    </AuthLayout>
  );
}
