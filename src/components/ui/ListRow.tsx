import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { DividedList } from './Divider';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Touchable } from './Touchable';
import type { IconName } from '../../theme/appearance';
import type { Tone } from '../../theme/palettes';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
};

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'grey',
  leading,
  trailing,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} size={42} />)}
      <Column grow>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={[styles.row, styles.pressable]}
    >
      {content}
    </Touchable>
  );
}

/** A card that holds only rows. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  pressable: { marginHorizontal: -spacing.sm, paddingHorizontal: spacing.sm, borderRadius: radius.small },
  card: { paddingVertical: spacing.xs },
});
