import type { ReactNode } from 'react';

import { useConfirmation } from '../../context/confirmation';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useConflictCount, usePendingCount } from '../../hooks/sync/useQueue';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import { useAction } from '../../hooks/useAction';
import { formatCount } from '../../utils/text';
import { Button } from '../ui/Button';

export function SignOutButton(): ReactNode {
  const signOut = useSignOut();
  const requestConfirmation = useConfirmation();
  const isOnline = useIsOnline();
  const unsentCount = usePendingCount() + useConflictCount();

  const { runAction } = useAction(async () => {
    const warnings = [
      unsentCount > 0 &&
        `${formatCount(unsentCount, 'change has', 'changes have')} not been sent. Unsent changes stay on this device until you sign in here again.`,
      !isOnline && 'You need a connection to sign in again.',
    ].filter(Boolean);
    const confirmation = {
      title: 'Sign out?',
      message: warnings.join(' '),
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
    };
    if (warnings.length === 0 || (await requestConfirmation(confirmation))) await signOut();
  });

  return <Button variant="outline" icon="log-out-outline" label="Sign out" onPress={runAction} />;
}
