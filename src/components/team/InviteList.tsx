import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { ConfirmedWriteButton } from './ConfirmedWriteButton';
import { InviteDetails } from './InviteDetails';
import { useSyncClient } from '../../context/services';
import { getRoleLabel } from '../../domain/permissions';
import { formatSiteNames } from '../../domain/team/members';
import { useRecordMap } from '../../hooks/records/useRecords';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { hasErrorCode } from '../../services/apiError';
import { UserFacingError } from '../../services/describeError';
import type { Invite } from '../../types/team';
import { DEVICE_TIMEZONE, formatInstant } from '../../utils/dates';
import { EmptyState, ErrorState } from '../ui/EmptyState';
import { ListCard, ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { SkeletonCards } from '../ui/Skeleton';

function getInviteTitle({ email, code }: Invite): string {
  return email ?? `Code ending in ${code.slice(-4)}`;
}

export function InviteList(): ReactNode {
  const navigation = useNavigation();
  const { api } = useSyncClient();
  const sites = useRecordMap('sites');
  const [openInvite, setOpenInvite] = useState<Invite | null>(null);
  const {
    value: invites,
    errorMessage,
    reloadValue,
  } = useAsyncValue(useCallback(() => api.sendRequest('get', '/invites'), [api]));
  useEffect(() => navigation.addListener('focus', reloadValue), [navigation, reloadValue]);

  function closeSheet(): void {
    setOpenInvite(null);
    reloadValue();
  }

  async function revokeInvite({ id }: Invite): Promise<void> {
    try {
      await api.sendRequest('delete', '/invites/{invite_id}', { path: { invite_id: id } });
    } catch (error) {
      if (hasErrorCode(error, 'not_found'))
        throw new UserFacingError('This invite was already used or revoked');
      throw error;
    }
    closeSheet();
  }

  if (errorMessage) return <ErrorState message={errorMessage} onRetry={reloadValue} />;
  if (!invites) return <SkeletonCards count={2} />;
  if (invites.length === 0) {
    return (
      <EmptyState
        icon="ticket"
        title="No open invites"
        message="An invite stays here until it is used or expires."
        action={{ label: 'Create an invite', onPress: () => navigation.navigate('NewInvite') }}
      />
    );
  }
  return (
    <>
      <ListCard>
        {invites.map((invite) => (
          <ListRow
            key={invite.id}
            icon={invite.email ? 'mail' : 'ticket'}
            tone="blue"
            title={getInviteTitle(invite)}
            subtitle={`${getRoleLabel({ role: invite.role, isAdmin: false })} · ${formatSiteNames(invite.siteIds, sites)}\nWorks until ${formatInstant(invite.expiresAt, 'weekday', DEVICE_TIMEZONE)}`}
            onPress={() => setOpenInvite(invite)}
          />
        ))}
      </ListCard>
      {openInvite && (
        <Sheet
          title="Invite"
          onClose={closeSheet}
          footer={
            <ConfirmedWriteButton
              label="Revoke invite"
              icon="ban"
              confirmation={{
                title: 'Revoke this invite?',
                message: `${getInviteTitle(openInvite)}: the code and the link will stop working.`,
                confirmLabel: 'Revoke',
                isDestructive: true,
              }}
              onConfirm={() => revokeInvite(openInvite)}
            />
          }
        >
          <InviteDetails invite={openInvite} />
        </Sheet>
      )}
    </>
  );
}
