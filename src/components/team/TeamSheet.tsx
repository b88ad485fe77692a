import type { ReactNode } from 'react';
import { object } from 'yup';

import { ConfirmedWriteButton } from './ConfirmedWriteButton';
import { listMemberOptions } from './memberOptions';
import { createNameSchema } from '../../domain/validation';
import { useOnlineWrite } from '../../hooks/sync/useOnlineWrite';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import { useScopedMembers } from '../../hooks/team/useMembers';
import { useForm } from '../../hooks/useForm';
import type { Team } from '../../types/team';
import { MultiSelectField } from '../ui/fields/SelectField';
import { TextField } from '../ui/fields/TextField';
import { FormSheet } from '../ui/FormSheet';

const schema = object({ name: createNameSchema('Enter the team’s name') });

export function TeamSheet({ team, onClose }: { team?: Team; onClose(): void }): ReactNode {
  const writeOnline = useOnlineWrite();
  const isOnline = useIsOnline();
  const members = useScopedMembers().filter(({ id, isActive }) => isActive || team?.memberIds.includes(id));
  const form = useForm({
    initialValues: { name: team?.name ?? '', memberIds: team?.memberIds ?? [] },
    schema,
    errorFields: { team_name_taken: 'name' },
    async onSubmit(body) {
      await writeOnline((api) =>
        team
          ? api.sendRequest('put', '/teams/{team_id}', { path: { team_id: team.id }, body })
          : api.sendRequest('post', '/teams', { body }),
      );
      onClose();
    },
  });

  async function deleteTeam({ id }: Team): Promise<void> {
    await writeOnline((api) => api.sendRequest('delete', '/teams/{team_id}', { path: { team_id: id } }));
    onClose();
  }

  return (
    <FormSheet
      title={team ? 'Edit team' : 'New team'}
      form={form}
      submitLabel="Save team"
      needsConnection
      onClose={onClose}
    >
      <TextField
        label="Team name"
        placeholder="Electrical"
        autoCapitalize="words"
        {...form.bindField('name')}
      />
      <MultiSelectField
        label="Members"
        placeholder="Choose members"
        options={listMemberOptions(members)}
        {...form.bindField('memberIds')}
      />
      {team && isOnline && (
        <ConfirmedWriteButton
          label="Delete team"
          icon="trash-outline"
          confirmation={{
            title: `Delete ${team.name}?`,
            message: 'Its members keep their work.',
            confirmLabel: 'Delete',
            isDestructive: true,
          }}
          onConfirm={() => deleteTeam(team)}
        />
      )}
    </FormSheet>
  );
}
