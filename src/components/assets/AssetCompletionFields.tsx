import type { ReactNode } from 'react';

import type { AssetCompletion } from '../../hooks/assets/useAssetCompletion';
import type { FieldBinding } from '../../hooks/useForm';
import { SwitchField } from '../ui/fields/SwitchField';
import { TextField } from '../ui/fields/TextField';

type Props = {
  completion: AssetCompletion;
  isFailure: FieldBinding<boolean>;
  downtime: FieldBinding<string>;
  isAssetRunning: FieldBinding<boolean>;
};

export function AssetCompletionFields({ completion, isFailure, downtime, isAssetRunning }: Props): ReactNode {
  const { asset, suggestedMinutes } = completion;
  if (!asset) return null;
  return (
    <>
      <SwitchField label="The asset had failed" {...isFailure} />
      <TextField
        label="Downtime"
        placeholder="For example 1 h 30 min"
        hint={suggestedMinutes ? 'How long it was down, less any time on other work orders' : undefined}
        autoCapitalize="none"
        returnKeyType="done"
        {...downtime}
      />
      {asset.status === 'down' && (
        <SwitchField
          label="The asset is running again"
          hint={isAssetRunning.value ? undefined : 'It stays marked as down'}
          {...isAssetRunning}
        />
      )}
    </>
  );
}
