import { useState, type ReactNode } from 'react';

import { TeamSheet } from './TeamSheet';
import { useHasLoadedRecords, useRecords } from '../../hooks/records/useRecords';
import { useScopedMembers } from '../../hooks/team/useMembers';
import type { Team } from '../../types/team';
import { sortByName } from '../../utils/sorting';
import { compareText } from '../../utils/text';
import { EmptyState } from '../ui/EmptyState';
import { FirstSyncState } from '../ui/FirstSyncState';
import { ListCard, ListRow } from '../ui/ListRow';

export function TeamList(): ReactNode {
  const hasLoadedRecords = useHasLoadedRecords();
  const teams = sortByName(useRecords('teams'));
  const members = useRecords('members');
  const scopedIds = new Set(useScopedMembers().map(({ id }) => id));
  const [editor, setEditor] = useState<{ team?: Team } | null>(null);
  const createAction = { label: 'Create a team', onPress: () => setEditor({}) };

  function renderTeam(team: Team): ReactNode {
    const memberNames = members
      .filter(({ id, isActive }) => isActive && team.memberIds.includes(id))
      .map(({ displayName }) => displayName)
      .sort(compareText);
    const canEdit = team.memberIds.every((id) => scopedIds.has(id));
    return (
      <ListRow
        key={team.id}
        icon="people"
        tone="green"
        title={team.name}
        subtitle={memberNames.join(', ') || 'No members'}
        onPress={canEdit ? () => setEditor({ team }) : undefined}
      />
    );
  }

  if (!hasLoadedRecords) return <FirstSyncState />;
  return (
    <>
      {teams.length === 0 ? (
        <EmptyState
          icon="people"
          tone="green"
          title="No teams yet"
          message="Group people by trade or shift, across sites, and assign them in one tap."
          action={createAction}
        />
      ) : (
        <ListCard>
          {teams.map(renderTeam)}
          <ListRow icon="add" title={createAction.label} onPress={createAction.onPress} />
        </ListCard>
      )}
      {editor && <TeamSheet team={editor.team} onClose={() => setEditor(null)} />}
    </>
  );
}
