import { useCallback, type ReactNode } from 'react';

import { useSyncClient } from '../../context/services';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import type { FieldBinding } from '../../hooks/useForm';
import { SelectField } from '../ui/fields/SelectField';

export function TimezoneField({ value, onChange }: FieldBinding<string>): ReactNode {
  const { api } = useSyncClient();
  // Hermes cannot list time zones, and the server's list is the one that it validates against.
  const timezones = useAsyncValue(useCallback(() => api.sendRequest('get', '/timezones'), [api]));
  const options = [...new Set([value, ...(timezones.value ?? [])])].map((name) => ({
    value: name,
    label: name.replaceAll('_', ' '),
  }));
  return (
    <SelectField
      label="Timezone"
      hint={timezones.errorMessage ?? 'Due dates and the daily edit limit follow it'}
      options={options}
      value={value}
      onChange={(timezone) => onChange(timezone ?? value)}
    />
  );
}
