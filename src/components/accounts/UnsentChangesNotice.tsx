import { useCallback, type ReactNode } from 'react';

import { useServices } from '../../context/services';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { hasUnsentChanges } from '../../store/memberStorage';
import { Notice } from '../ui/Notice';

/** Names neither the member nor the changes, because anyone can see the sign-in screen. */
export function UnsentChangesNotice(): ReactNode {
  const { storage } = useServices();
  const { value: hasChanges } = useAsyncValue(useCallback(() => hasUnsentChanges(storage), [storage]));
  if (!hasChanges) return null;
  return (
    <Notice
      tone="amber"
      icon="cloud-upload"
      message="This device has unsent changes. They are sent when the person who made them signs in again."
    />
  );
}
