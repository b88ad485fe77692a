import type { ReactNode } from 'react';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';

type Props = { title: string; message: string; fraction: number };

export function ProgressCard({ title, message, fraction }: Props): ReactNode {
  return (
    <Card title={title} accessory={<AppText variant="bodyStrong">{Math.round(fraction * 100)}%</AppText>}>
      <ProgressBar label={title} fraction={fraction} />
      <AppText variant="small" color="textSecondary">
        {message}
      </AppText>
    </Card>
  );
}
