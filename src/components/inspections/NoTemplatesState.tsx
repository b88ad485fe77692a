import type { ReactNode } from 'react';

import { StarterTemplateList } from './StarterTemplateList';
import { isManager } from '../../domain/permissions';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { EmptyState } from '../ui/EmptyState';

export function NoTemplatesState(): ReactNode {
  const canCreate = isManager(useCurrentMember());
  return (
    <>
      <EmptyState
        icon="shield-checkmark"
        title="No inspections yet"
        message={
          canCreate
            ? 'Create a template that says what to check and how often.'
            : 'They appear here when your manager sets them up.'
        }
      />
      {canCreate && <StarterTemplateList />}
    </>
  );
}
