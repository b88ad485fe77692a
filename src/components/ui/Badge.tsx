import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { useTheme } from '../../context/theme';
import type { IconName } from '../../theme/appearance';
import type { Tone } from '../../theme/palettes';
import { radius, spacing } from '../../theme/tokens';

type Props = { label: string; tone: Tone; icon?: IconName };

export const Badge = memo(function Badge({ label, tone, icon }: Props): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} tone={tone} size={13} />}
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({
  badge: {
    minHeight: 26,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
