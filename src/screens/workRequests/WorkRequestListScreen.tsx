import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';

import { Chip } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { PaneListScreen } from '../../components/ui/PaneListScreen';
import { RecordList } from '../../components/ui/RecordList';
import type { Tab } from '../../components/ui/Tabs';
import { WorkRequestCard } from '../../components/workRequests/WorkRequestCard';
import { useRecordsWithHistory } from '../../hooks/records/useRecords';
import { useNow } from '../../hooks/useNow';
import { usePendingRequestCount } from '../../hooks/workRequests/usePendingRequestCount';
import { compareTimestamps } from '../../utils/dates';

type RequestTab = 'pending' | 'decided';

export function WorkRequestListScreen(): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const [tab, setTab] = useState<RequestTab>('pending');
  const { records, isLoading } = useRecordsWithHistory('workRequests', tab === 'decided');
  const requests = useMemo(
    () =>
      records
        .filter(({ status }) => (status === 'pending') === (tab === 'pending'))
        .sort((left, right) => compareTimestamps(right.createdAt, left.createdAt)),
    [records, tab],
  );
  const tabs: Tab<RequestTab>[] = [
    { value: 'pending', label: 'Waiting', count: usePendingRequestCount() },
    { value: 'decided', label: 'Answered' },
  ];
  const openLinks = (): void => navigation.navigate('WorkRequestLinks');

  return (
    <PaneListScreen<RequestTab>
      title="Requests"
      tabs={{ tabs, value: tab, onChange: setTab }}
      filters={<Chip label="Links and posters" trailingIcon="chevron-forward" onPress={openLinks} />}
    >
      <RecordList
        key={tab}
        data={requests}
        isLoading={isLoading}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <WorkRequestCard request={item} now={now} />}
        emptyState={
          tab === 'pending' ? (
            <EmptyState
              icon="file-tray"
              title="No requests waiting"
              message="Put up a QR poster, and anyone on site can report a problem."
              action={{ label: 'Get a poster', icon: 'qr-code', onPress: openLinks }}
            />
          ) : (
            <EmptyState
              icon="file-tray"
              tone="grey"
              title="Nothing answered yet"
              message="Approved and declined requests are kept here."
            />
          )
        }
      />
    </PaneListScreen>
  );
}
