import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useSessionStore } from '../../context/services';
import { accountErrorMessages } from '../../domain/accounts/errorMessages';
import { Notice } from '../ui/Notice';

export function DeactivationNotice(): ReactNode {
  const wasDeactivated = useStore(useSessionStore().store, (state) => state.wasDeactivated);
  if (!wasDeactivated) return null;
  return <Notice tone="amber" icon="lock-closed" message={accountErrorMessages.member_deactivated} />;
}
