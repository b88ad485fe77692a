import { useState, type ReactNode } from 'react';

import { ConfirmedWriteButton } from './ConfirmedWriteButton';
import { ReassignmentSheet } from './ReassignmentSheet';
import { ResetCodeSheet } from './ResetCodeSheet';
import { useUpdateMember } from '../../hooks/team/useUpdateMember';
import type { Member } from '../../types/api';
import { ListCard, ListRow } from '../ui/ListRow';

export function MemberAdminActions({ member }: { member: Member }): ReactNode {
  const updateMember = useUpdateMember(member.id);
  const [openSheet, setOpenSheet] = useState<'resetCode' | 'deactivation' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      {member.isActive ? (
        <ListCard>
          {!member.isAdmin && (
            <ListRow
              icon="key"
              tone="violet"
              title="Reset password"
              subtitle="Create a code to give to them"
              onPress={() => setOpenSheet('resetCode')}
            />
          )}
          <ListRow
            icon="person-remove"
            tone="red"
            title="Deactivate member"
            subtitle="End access and reassign work"
            onPress={() => setOpenSheet('deactivation')}
          />
        </ListCard>
      ) : (
        <ConfirmedWriteButton
          label="Reactivate member"
          icon="person-add"
          confirmation={{
            title: `Reactivate ${member.displayName}?`,
            message: 'They can sign in again, with the same role and sites.',
            confirmLabel: 'Reactivate',
          }}
          onConfirm={() => updateMember({ isActive: true })}
        />
      )}
      {openSheet === 'resetCode' && <ResetCodeSheet member={member} onClose={closeSheet} />}
      {openSheet === 'deactivation' && (
        <ReassignmentSheet isDeactivating member={member} onClose={closeSheet} />
      )}
    </>
  );
}
