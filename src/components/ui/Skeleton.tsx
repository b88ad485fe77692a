import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { Card } from './Card';
import { Column, Row } from './Layout';
import { useTheme } from '../../context/theme';
import { radius } from '../../theme/tokens';

export function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }): ReactNode {
  return (
    <View style={{ width, height, borderRadius: radius.control, backgroundColor: useTheme().colors.track }} />
  );
}

export function SkeletonCards({ count = 4 }: { count?: number }): ReactNode {
  return (
    // Focusable, so that a keyboard can scroll a container that holds nothing else.
    <Column accessible tabIndex={0} gap="sm" role="progressbar" aria-label="Loading">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width="70%" height={18} />
          <SkeletonBlock width="45%" height={12} />
          <Row gap="sm">
            <SkeletonBlock width={72} height={24} />
            <SkeletonBlock width={88} height={24} />
          </Row>
        </Card>
      ))}
    </Column>
  );
}
