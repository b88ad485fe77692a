import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';

import { useForegroundColor, type ColorProps } from './AppText';
import type { IconName } from '../../theme/appearance';

type Props = ColorProps & { name: IconName; size?: number };

/** A decorative icon. The control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, color = 'textSecondary', tone }: Props): ReactNode {
  return <Ionicons name={name} size={size} color={useForegroundColor({ color, tone })} aria-hidden />;
});
