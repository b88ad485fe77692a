import type { ReactNode } from 'react';

import { IconButton } from '../ui/IconButton';

export function TorchButton({ isOn, onChange }: { isOn: boolean; onChange(isOn: boolean): void }): ReactNode {
  return (
    <IconButton
      isOnFill
      icon={isOn ? 'flashlight' : 'flashlight-outline'}
      label={isOn ? 'Turn the torch off' : 'Turn the torch on'}
      onPress={() => onChange(!isOn)}
    />
  );
}
