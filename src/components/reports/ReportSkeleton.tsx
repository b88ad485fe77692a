import type { ReactNode } from 'react';

import { useFigureTileStyle } from './HeadlineFigures';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { SkeletonBlock } from '../ui/Skeleton';

const FIGURE_COUNT = 6;

export function ReportSkeleton(): ReactNode {
  const tileStyle = useFigureTileStyle();
  return (
    <Column accessible tabIndex={0} gap="md" role="progressbar" aria-label="Loading">
      <Row gap="md" wrap>
        {Array.from({ length: FIGURE_COUNT }, (_, index) => (
          <Card key={index} style={tileStyle}>
            <SkeletonBlock width="80%" height={16} />
            <SkeletonBlock width="45%" height={34} />
            <SkeletonBlock width="65%" height={26} />
          </Card>
        ))}
      </Row>
      <Card>
        <SkeletonBlock width={200} height={22} />
        <SkeletonBlock width="100%" height={260} />
      </Card>
    </Column>
  );
}
