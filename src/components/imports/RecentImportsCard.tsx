import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';

import { useSyncClient } from '../../context/services';
import { IMPORT_KIND_APPEARANCES, IMPORT_STATUS_APPEARANCES } from '../../domain/imports/presentation';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useNow } from '../../hooks/useNow';
import { formatTimeAgo } from '../../utils/dates';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

export function RecentImportsCard(): ReactNode {
  const { api } = useSyncClient();
  const navigation = useNavigation();
  const now = useNow();
  const loadJobs = useCallback(() => api.sendRequest('get', '/imports'), [api]);
  const { value: jobs, errorMessage, reloadValue } = useAsyncValue(loadJobs);
  useFocusEffect(reloadValue);

  if (errorMessage) {
    const title = 'Could not load recent imports.';
    return <Notice tone="grey" icon="refresh" title={title} message={errorMessage} onPress={reloadValue} />;
  }
  if (!jobs?.length) return null;
  return (
    <Card title="Your recent imports">
      <DividedList>
        {jobs.map(({ id, kind, fileName, status, createdAt }) => (
          <ListRow
            key={id}
            title={fileName}
            subtitle={`${IMPORT_KIND_APPEARANCES[kind].label} · ${formatTimeAgo(createdAt, now)}`}
            trailing={<Badge {...IMPORT_STATUS_APPEARANCES[status]} />}
            onPress={() => navigation.navigate('ImportJob', { id })}
          />
        ))}
      </DividedList>
    </Card>
  );
}
