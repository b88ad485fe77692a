import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NotificationSummary } from './NotificationSummary';
import { createStylesHook } from '../../context/theme';
import { useEditLimitToast } from '../../hooks/editLimits/useEditLimitToast';
import { useNotificationActions } from '../../hooks/notifications/useNotificationActions';
import { useNotificationDelivery } from '../../hooks/notifications/useNotificationDelivery';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { radius, spacing } from '../../theme/tokens';
import type { Notification } from '../../types/team';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

const DISPLAY_DURATION_MS = 6000;
// A wide screen has its main actions in the header.
const HEADER_CLEARANCE = 92;

type Props = {
  /** The alert list shows a new notification as its first row, which the banner would repeat and cover. */
  isAlertListOpen: boolean;
};

/** Announces each new notification and edit limit rejection above the current screen. */
export function NotificationBanner({ isAlertListOpen }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isPhone } = useBreakpoint();
  const { openNotification } = useNotificationActions();
  const [notification, setNotification] = useState<Notification | null>(null);
  useNotificationDelivery((received) => {
    AccessibilityInfo.announceForAccessibility(received.title);
    setNotification(received);
  });
  if (notification && isAlertListOpen) setNotification(null);
  useEditLimitToast();

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => setNotification(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  const openRecord = (): void => {
    setNotification(null);
    void openNotification(notification);
  };
  return (
    <Column
      role="status"
      align={isPhone ? 'center' : 'flex-end'}
      style={[styles.overlay, { top: insets.top + (isPhone ? spacing.sm : HEADER_CLEARANCE) }]}
    >
      <Row align="flex-start" style={styles.banner}>
        <Touchable label={`New alert: ${notification.title}`} onPress={openRecord} style={styles.content}>
          <NotificationSummary notification={notification} maxLineCount={2} />
        </Touchable>
        <IconButton icon="close" label="Dismiss alert" onPress={() => setNotification(null)} />
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  overlay: { position: 'absolute', left: spacing.sm, right: spacing.sm, pointerEvents: 'box-none' },
  banner: {
    width: '100%',
    maxWidth: 440,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { flex: 1, padding: spacing.md, borderRadius: radius.card },
}));
