import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { createStylesHook } from '../../context/theme';
import { useConflictCount, usePendingCount } from '../../hooks/sync/useQueue';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import { formatConflictLabel, formatOfflineLabel } from '../../hooks/sync/useSyncSummary';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { ExpiredSessionNotice } from '../accounts/ExpiredSessionNotice';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';

/** Shows that the device is offline or has conflicts, and nothing otherwise. */
export const SyncBanner = memo(function SyncBanner(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const conflictCount = useConflictCount();
  const offlineLabel = formatOfflineLabel(usePendingCount());
  const openChanges = (): void => navigation.navigate('PendingChanges');
  return (
    <>
      <ExpiredSessionNotice />
      {!isOnline && (
        <Touchable label={offlineLabel} onPress={openChanges} style={styles.banner}>
          <Icon name="cloud-offline" color="onFill" />
          <AppText grow variant="small" color="onFill">
            {offlineLabel}
          </AppText>
          <Icon name="chevron-forward" size={18} color="onFill" />
        </Touchable>
      )}
      {conflictCount > 0 && (
        <Notice
          tone="red"
          icon="alert-circle"
          message={formatConflictLabel(conflictCount)}
          onPress={openChanges}
        />
      )}
    </>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.inverseFill,
  },
}));
