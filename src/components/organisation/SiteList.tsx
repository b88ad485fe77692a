import { useState, type ReactNode } from 'react';

import { SiteSheet } from './SiteSheet';
import { useAccessibleSites } from '../../hooks/organisation/useOrganisation';
import { useHasLoadedRecords } from '../../hooks/records/useRecords';
import type { Site } from '../../types/api';
import { FirstSyncState } from '../ui/FirstSyncState';
import { ListCard, ListRow } from '../ui/ListRow';

export function SiteList(): ReactNode {
  const sites = useAccessibleSites();
  const [editor, setEditor] = useState<{ site?: Site } | null>(null);
  if (!useHasLoadedRecords()) return <FirstSyncState />;
  return (
    <>
      <ListCard>
        {sites.map((site) => (
          <ListRow
            key={site.id}
            icon="location"
            tone="green"
            title={site.name}
            subtitle={site.timezone.replaceAll('_', ' ')}
            onPress={() => setEditor({ site })}
          />
        ))}
        <ListRow icon="add" title="Add a site" onPress={() => setEditor({})} />
      </ListCard>
      {editor && <SiteSheet site={editor.site} onClose={() => setEditor(null)} />}
    </>
  );
}
