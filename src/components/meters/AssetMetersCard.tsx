import { useState, type ReactNode } from 'react';

import { MeterFormSheet } from './MeterFormSheet';
import { MeterRow } from './MeterRow';
import { isManager } from '../../domain/permissions';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useRecords } from '../../hooks/records/useRecords';
import { useNow } from '../../hooks/useNow';
import { sortByName } from '../../utils/sorting';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';

export function AssetMetersCard({ assetId }: { assetId: string }): ReactNode {
  const canAdd = isManager(useCurrentMember());
  const now = useNow();
  const [isAdding, setIsAdding] = useState(false);
  const meters = sortByName(useRecords('meters').filter((meter) => meter.assetId === assetId));
  if (meters.length === 0 && !canAdd) return null;

  return (
    <Card
      title="Meters"
      accessory={
        canAdd && <Button variant="link" icon="add" label="Add meter" onPress={() => setIsAdding(true)} />
      }
    >
      {meters.length === 0 ? (
        <AppText variant="small" color="textSecondary">
          Track run hours, cycles or a temperature, and let the readings open work.
        </AppText>
      ) : (
        <DividedList>
          {meters.map((meter) => (
            <MeterRow key={meter.id} meter={meter} now={now} />
          ))}
        </DividedList>
      )}
      {isAdding && <MeterFormSheet assetId={assetId} onClose={() => setIsAdding(false)} />}
    </Card>
  );
}
