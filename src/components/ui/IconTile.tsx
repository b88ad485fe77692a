import { memo, type ReactNode } from 'react';

import { Icon } from './Icon';
import { Column } from './Layout';
import { useTheme } from '../../context/theme';
import type { IconName } from '../../theme/appearance';
import type { Tone } from '../../theme/palettes';
import { radius } from '../../theme/tokens';

type Props = { icon: IconName; tone: Tone; size?: number; isRound?: boolean };

export const IconTile = memo(function IconTile({ icon, tone, size = 44, isRound }: Props): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  const borderRadius = isRound ? radius.pill : radius.control;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius, backgroundColor }}
    >
      <Icon name={icon} tone={tone} size={size / 2} />
    </Column>
  );
});
