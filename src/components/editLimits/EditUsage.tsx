import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { hasFewEditsLeft } from '../../domain/editLimits/editQuota';
import { useOrganisation } from '../../hooks/organisation/useOrganisation';
import type { ColorName } from '../../theme/palettes';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';

function getUsageColor(editCount: number, limit: number): ColorName {
  if (editCount >= limit) return 'danger';
  return hasFewEditsLeft(editCount, limit) ? 'chartWarning' : 'chart';
}

/** Today's edits against the limit. It fills the width of a Row. */
export function EditUsage({ editCount }: { editCount: number }): ReactNode {
  const limit = useOrganisation()?.dailyEditLimit;
  if (limit === undefined) return null;
  return (
    <Row grow gap="sm">
      <ProgressBar label="Edits today" fraction={editCount / limit} color={getUsageColor(editCount, limit)} />
      <AppText
        variant="label"
        align="right"
        color={editCount >= limit ? 'danger' : 'text'}
        style={styles.count}
      >
        {`${editCount.toLocaleString()} of ${limit.toLocaleString()}`}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ count: { minWidth: 60 } });
