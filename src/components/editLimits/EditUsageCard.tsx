import { useState, type ReactNode } from 'react';

import { EditLimitSheet } from './EditLimitSheet';
import { EditUsage } from './EditUsage';
import { useCurrentMember, useOrganisation } from '../../hooks/organisation/useOrganisation';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';

export function EditUsageCard({ editCount }: { editCount: number }): ReactNode {
  const { isAdmin } = useCurrentMember();
  const isAtLimit = editCount >= (useOrganisation()?.dailyEditLimit ?? Infinity);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card
      title="Edits today"
      accessory={isAtLimit && <Badge label="Limit reached" tone="red" icon="hand-left" />}
    >
      <Row>
        <EditUsage editCount={editCount} />
      </Row>
      <AppText variant="small" color="textSecondary">
        The count resets at the site’s midnight.
        {isAtLimit && ' Refused edits stay on their device, to send then or once an admin raises the limit.'}
      </AppText>
      {isAdmin && (
        <Button
          variant={isAtLimit ? 'primary' : 'secondary'}
          label={isAtLimit ? 'Raise the limit' : 'Change the limit'}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && <EditLimitSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
