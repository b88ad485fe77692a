import type { ReactNode } from 'react';

import { formatQuantity } from '../../domain/inventory/presentation';
import type { Schedule } from '../../domain/schedules/types';
import { useRecordMap } from '../../hooks/records/useRecords';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';

/** What each work order of `schedule` starts with. */
export function TemplateCards({ schedule }: { schedule: Schedule }): ReactNode {
  const { description, checklist, expectedParts } = schedule;
  const parts = useRecordMap('parts');
  return (
    <>
      {description !== '' && (
        <Card title="Description">
          <AppText selectable>{description}</AppText>
        </Card>
      )}
      {checklist.length > 0 && (
        <Card title="Checklist">
          {checklist.map(({ id, text, mandatory }, index) => (
            <Row key={id} gap="sm" align="baseline">
              <AppText grow>{`${index + 1}. ${text}`}</AppText>
              {mandatory && (
                <AppText variant="caption" color="textSecondary">
                  Required
                </AppText>
              )}
            </Row>
          ))}
        </Card>
      )}
      {expectedParts.length > 0 && (
        <Card title="Expected parts">
          <DividedList>
            {expectedParts.map(({ partId, qty }) => {
              const { name = 'Unknown part', unit = '', sku, isArchived } = parts.get(partId) ?? {};
              return (
                <ListRow
                  key={partId}
                  icon="cog"
                  title={name}
                  subtitle={isArchived ? 'Archived, so it is left out' : sku}
                  trailing={<AppText variant="bodyStrong">{formatQuantity(qty, unit)}</AppText>}
                />
              );
            })}
          </DividedList>
        </Card>
      )}
    </>
  );
}
