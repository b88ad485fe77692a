import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useRecordMap } from '../../hooks/records/useRecords';
import type { Schemas } from '../../types/api';
import { formatNumber } from '../../utils/numbers';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { FieldRow } from '../ui/fields/FieldRow';
import { ListRow } from '../ui/ListRow';
import { StatTile } from '../ui/StatTile';

export function ErpSyncResult({ summary }: { summary: Schemas['ErpSyncSummary'] }): ReactNode {
  const { unmatchedPartCount, unmatchedPartIds, unmatchedItemCount, unmatchedItemCodes } = summary;
  const navigation = useNavigation();
  const parts = useRecordMap('parts');
  const unmatchedParts = unmatchedPartIds.flatMap((id) => parts.get(id) ?? []);
  return (
    <>
      <FieldRow minFieldWidth={130}>
        <StatTile label="Rows read" value={formatNumber(summary.rowCount)} />
        <StatTile label="Changes" value={formatNumber(summary.changedCount)} />
        <StatTile label="Parts matched" value={formatNumber(summary.matchedPartCount)} />
        <StatTile
          label="Not matched"
          value={formatNumber(unmatchedPartCount)}
          tone={unmatchedPartCount > 0 ? 'amber' : undefined}
        />
      </FieldRow>
      {unmatchedPartCount > 0 && (
        <Card title="Parts not found in the ERP">
          <AppText variant="small" color="textSecondary">
            Open a part and enter the item code that the ERP uses for it.
          </AppText>
          <DividedList>
            {unmatchedParts.map(({ id, name, sku, erpId }) => (
              <ListRow
                key={id}
                icon="cog"
                tone="amber"
                title={name}
                subtitle={erpId ?? sku}
                onPress={() => navigation.navigate('PartDetail', { id })}
              />
            ))}
          </DividedList>
          <OmittedCount count={unmatchedPartCount - unmatchedParts.length} />
        </Card>
      )}
      {unmatchedItemCount > 0 && (
        <Card title="ERP items without a part">
          <AppText selectable variant="small">
            {unmatchedItemCodes.join(', ')}
          </AppText>
          <OmittedCount count={unmatchedItemCount - unmatchedItemCodes.length} />
        </Card>
      )}
    </>
  );
}

function OmittedCount({ count }: { count: number }): ReactNode {
  return (
    count > 0 && (
      <AppText variant="caption" color="textSecondary">{`And ${formatNumber(count)} more`}</AppText>
    )
  );
}
