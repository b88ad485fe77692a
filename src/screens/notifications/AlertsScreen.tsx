import { useMemo, type ReactElement, type ReactNode } from 'react';

import { NotificationSummary } from '../../components/notifications/NotificationSummary';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { PressableCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Layout';
import { RecordList } from '../../components/ui/RecordList';
import { Screen } from '../../components/ui/Screen';
import { useColumnStyle } from '../../components/ui/useColumnStyle';
import { useNotificationActions } from '../../hooks/notifications/useNotificationActions';
import { useUnreadAlertCount } from '../../hooks/notifications/useUnreadAlertCount';
import { useRecordsWithHistory } from '../../hooks/records/useRecords';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme/tokens';
import type { ScreenPropsOf } from '../../types/navigation';
import type { Notification } from '../../types/team';
import { compareTimestamps, formatTimeAgo } from '../../utils/dates';

export function AlertsScreen({ navigation }: ScreenPropsOf<'Alerts'>): ReactNode {
  const now = useNow();
  const columnStyle = useColumnStyle({ isNarrow: true });
  const unreadCount = useUnreadAlertCount();
  const { records, isLoading } = useRecordsWithHistory('notifications');
  const { markAsRead, openNotification } = useNotificationActions();
  const notifications = useMemo(
    () => [...records].sort((left, right) => compareTimestamps(right.createdAt, left.createdAt)),
    [records],
  );

  function renderNotification({ item }: { item: Notification }): ReactElement {
    const age = formatTimeAgo(item.createdAt, now);
    return (
      <PressableCard
        label={`${item.title}, ${item.body}, ${age}${item.read ? '' : ', unread'}`}
        onPress={() => openNotification(item)}
      >
        <NotificationSummary notification={item}>
          <Row gap="sm">
            {!item.read && <Badge label="New" tone="blue" />}
            <AppText variant="caption" color="textSecondary">
              {age}
            </AppText>
          </Row>
        </NotificationSummary>
      </PressableCard>
    );
  }

  return (
    <Screen
      isTopLevel
      isScrollable={false}
      title="Alerts"
      subtitle={unreadCount > 0 ? `${unreadCount.toLocaleString()} unread` : undefined}
      headerActions={
        <>
          {unreadCount > 0 && (
            <Button variant="link" label="Mark all read" onPress={() => markAsRead(notifications)} />
          )}
          <IconButton
            icon="mail-outline"
            label="E-mail alerts"
            color="primary"
            onPress={() => navigation.navigate('AlertPreferences')}
          />
        </>
      }
    >
      <RecordList
        data={notifications}
        keyExtractor={({ id }) => id}
        renderItem={renderNotification}
        isLoading={isLoading}
        contentContainerStyle={{ ...columnStyle, paddingTop: spacing.lg }}
        emptyState={
          <EmptyState
            icon="notifications"
            title="No alerts"
            message="New assignments, mentions and work that is due soon appear here."
            action={{
              label: 'Choose e-mail alerts',
              variant: 'secondary',
              onPress: () => navigation.navigate('AlertPreferences'),
            }}
          />
        }
      />
    </Screen>
  );
}
