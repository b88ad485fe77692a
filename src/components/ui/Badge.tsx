import { memo, type ReactNode } from 'react';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { createStylesHook } from '../../context/theme';
import type { IconName } from '../../theme/appearance';
import type { Tone } from '../../theme/palettes';
import { radius, spacing } from '../../theme/tokens';
import { mapValues } from '../../utils/objects';

type Props = { label: string; tone: Tone; icon?: IconName };

export const Badge = memo(function Badge({ label, tone, icon }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.badge, styles[tone]]}>
      {icon && <Icon name={icon} tone={tone} size={13} />}
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </Row>
  );
});

const useStyles = createStylesHook(({ tones }) => ({
  ...mapValues(tones, ({ tint }) => ({ backgroundColor: tint })),
  badge: {
    minHeight: 26,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
}));
