import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { createStylesHook } from '../../context/theme';
import type { IconName } from '../../theme/appearance';
import type { Tone } from '../../theme/palettes';
import { radius, spacing } from '../../theme/tokens';
import { mapValues } from '../../utils/objects';

type Props = { label: string; tone: Tone; icon?: IconName };

export const Badge = memo(function Badge({ label, tone, icon }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      {icon && <Icon name={icon} tone={tone} size={13} />}
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </View>
  );
});

const useStyles = createStylesHook(({ tones }) => ({
  ...mapValues(tones, ({ tint }) => ({ backgroundColor: tint })),
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 26,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
}));
