import { useCallback, type ReactNode } from 'react';

import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ErrorState } from '../../components/ui/EmptyState';
import { SwitchField } from '../../components/ui/fields/SwitchField';
import { FormScreen } from '../../components/ui/FormScreen';
import { Notice } from '../../components/ui/Notice';
import { listEnumOptions } from '../../components/ui/options';
import { Screen } from '../../components/ui/Screen';
import { SkeletonCards } from '../../components/ui/Skeleton';
import { useSignedInMember, useSyncClient } from '../../context/services';
import { useToast } from '../../context/toast';
import { NOTIFICATION_APPEARANCES } from '../../domain/notifications/presentation';
import { hasAccessLevel } from '../../domain/permissions';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useForm } from '../../hooks/useForm';
import type { Schemas } from '../../types/api';
import type { ScreenPropsOf } from '../../types/navigation';
import { toggleItem } from '../../utils/arrays';

const TITLE = 'E-mail alerts';

export function AlertPreferencesScreen({ navigation }: ScreenPropsOf<'AlertPreferences'>): ReactNode {
  const { api } = useSyncClient();
  const { value, errorMessage, reloadValue } = useAsyncValue(
    useCallback(() => api.sendRequest('get', '/notification-preferences'), [api]),
  );
  if (value) return <PreferencesForm preferences={value} onSaved={navigation.goBack} />;
  return (
    <Screen isNarrow title={TITLE}>
      {errorMessage ? (
        <ErrorState message={errorMessage} onRetry={reloadValue} />
      ) : (
        <SkeletonCards count={2} />
      )}
    </Screen>
  );
}

type FormProps = { preferences: Schemas['NotificationPreferences']; onSaved(): void };

function PreferencesForm({ preferences, onSaved }: FormProps): ReactNode {
  const { client, email } = useSignedInMember();
  const member = useCurrentMember();
  const showToast = useToast();
  const form = useForm({
    initialValues: { emailTypes: preferences.emailTypes },
    async onSubmit(body) {
      await client.api.sendRequest('put', '/notification-preferences', { body });
      showToast('E-mail alerts saved');
      onSaved();
    },
  });
  const { emailTypes } = form.values;
  const options = listEnumOptions(NOTIFICATION_APPEARANCES).filter(({ value }) =>
    hasAccessLevel(member, NOTIFICATION_APPEARANCES[value].access),
  );
  return (
    <FormScreen title={TITLE} subtitle={email} form={form} submitLabel="Save" needsConnection>
      {!preferences.isMailConfigured && (
        <Notice tone="amber" icon="mail" message="This server does not send e-mail yet. Ask your admin." />
      )}
      <AppText color="textSecondary">
        Every alert appears in Tappet. Choose which also come by e-mail, so that they reach you when the app
        is closed.
      </AppText>
      <Card>
        {options.map(({ value, label }) => (
          <SwitchField
            key={value}
            label={label}
            value={emailTypes.includes(value)}
            onChange={() => form.setValues({ emailTypes: toggleItem(emailTypes, value).sort() })}
          />
        ))}
      </Card>
    </FormScreen>
  );
}
