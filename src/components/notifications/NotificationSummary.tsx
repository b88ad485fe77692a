import type { ReactNode } from 'react';

import { NOTIFICATION_APPEARANCES } from '../../domain/notifications/presentation';
import type { Notification } from '../../types/team';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';

type Props = { notification: Notification; maxLineCount?: number; children?: ReactNode };

export function NotificationSummary({ notification, maxLineCount, children }: Props): ReactNode {
  const { icon, tone } = NOTIFICATION_APPEARANCES[notification.type];
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} tone={notification.read ? 'grey' : tone} />
      <Column grow gap="xs">
        <Column>
          <AppText numberOfLines={maxLineCount} variant={notification.read ? 'body' : 'bodyStrong'}>
            {notification.title}
          </AppText>
          <AppText variant="small" color="textSecondary" numberOfLines={maxLineCount}>
            {notification.body}
          </AppText>
        </Column>
        {children}
      </Column>
    </Row>
  );
}
