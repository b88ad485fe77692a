import type { ReactNode } from 'react';

import { AppText } from './AppText';
import type { Tone } from '../../theme/palettes';

export function SectionHeading({
  title,
  count,
  tone,
}: {
  title: string;
  count?: number;
  tone?: Tone;
}): ReactNode {
  return (
    <AppText variant="captionStrong" color="textSecondary" tone={tone} role="heading" aria-level={2}>
      {count === undefined ? title : `${title} · ${count.toLocaleString()}`}
    </AppText>
  );
}
