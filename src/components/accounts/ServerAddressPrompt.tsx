import { useState, type ReactNode } from 'react';
import { object, string } from 'yup';

import { AuthPrompt } from './AuthPrompt';
import { useServices, useSessionStore } from '../../context/services';
import { formatServerAddress, parseServerAddress } from '../../domain/serverAddress';
import { useServerUrl } from '../../hooks/accounts/useAuthentication';
import { useForm } from '../../hooks/useForm';
import { createApiClient } from '../../services/apiClient';
import { UserFacingError } from '../../services/describeError';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { TextField } from '../ui/fields/TextField';
import { ErrorNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

const schema = object({
  address: string().test(
    'format',
    'Enter an address such as tappet.example.com',
    (text) => parseServerAddress(text ?? '') !== null,
  ),
});

/** Shows the server that the phone signs in to. `linkedAddress` comes from an invite link and needs confirming. */
export function ServerAddressPrompt({ linkedAddress = '' }: { linkedAddress?: string }): ReactNode {
  const serverUrl = useServerUrl();
  const linkedUrl = parseServerAddress(linkedAddress);
  const [editedUrl, setEditedUrl] = useState(linkedUrl === serverUrl ? null : linkedUrl);
  return (
    <>
      <AuthPrompt
        question={serverUrl ? formatServerAddress(serverUrl) : 'No server yet.'}
        label={serverUrl ? 'Change server' : 'Set server address'}
        onPress={() => setEditedUrl(serverUrl)}
      />
      {editedUrl !== null && <ServerAddressSheet initialUrl={editedUrl} onClose={() => setEditedUrl(null)} />}
    </>
  );
}

function ServerAddressSheet({ initialUrl, onClose }: { initialUrl: string; onClose(): void }): ReactNode {
  const { httpAdapter } = useServices();
  const sessionStore = useSessionStore();
  const form = useForm({
    initialValues: { address: formatServerAddress(initialUrl) },
    schema,
    async onSubmit({ address }) {
      const serverUrl = parseServerAddress(address) ?? '';
      const health = await createApiClient({ serverUrl, adapter: httpAdapter })
        .sendRequest('get', '/health')
        .catch(() => null);
      if (health?.status !== 'ok') throw new UserFacingError('No Tappet server answered at this address');
      await sessionStore.saveServerUrl(serverUrl);
      onClose();
    },
  });
  return (
    <Sheet
      title="Use this server?"
      onClose={onClose}
      footer={<Button label="Use this server" isLoading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <AppText color="textSecondary">
        Your password and your work go to this address. Continue only if it is your company’s.
      </AppText>
      <TextField
        label="Server address"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
        {...form.bindField('address')}
      />
      <ErrorNotice message={form.submitError} />
    </Sheet>
  );
}
