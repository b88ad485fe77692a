import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactNode } from 'react';

import { createStylesHook } from '../../context/theme';
import { listMemberEntries, listRunningJobs } from '../../domain/workOrders/timeEntries';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useRecords } from '../../hooks/records/useRecords';
import { useLoggedMinutes } from '../../hooks/workOrders/useLoggedMinutes';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { formatMinutes } from '../../utils/duration';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

/** Leads back to the job on which the member's timer was started last. */
export const RunningJobBanner = memo(function RunningJobBanner(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { userId } = useCurrentMember();
  const workOrders = useRecords('workOrders');
  const [workOrder, ...otherJobs] = useMemo(() => listRunningJobs(workOrders, userId), [workOrders, userId]);
  const minutes = useLoggedMinutes(workOrder ? listMemberEntries(workOrder, userId) : []);
  if (!workOrder) return null;
  const caption = `Timer running · ${formatMinutes(minutes)}${otherJobs.length > 0 ? ` · ${otherJobs.length} more running` : ''}`;
  return (
    <Touchable
      label={`Back to ${workOrder.title}. ${caption}`}
      onPress={() => navigation.navigate('WorkOrderDetail', { id: workOrder.id })}
      style={styles.banner}
    >
      <Icon name="stopwatch" tone="violet" size={22} />
      <Column grow>
        <AppText variant="label" tone="violet" numberOfLines={1}>
          {workOrder.title}
        </AppText>
        <AppText variant="caption" tone="violet">
          {caption}
        </AppText>
      </Column>
      <Icon name="chevron-forward" tone="violet" size={18} />
    </Touchable>
  );
});

const useStyles = createStylesHook(({ tones }) => ({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: tones.violet.tint,
  },
}));
