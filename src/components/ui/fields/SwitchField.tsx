import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../../context/theme';
import type { FieldBinding } from '../../../hooks/useForm';
import { radius, spacing, TOUCH_TARGET } from '../../../theme/tokens';
import { AppText } from '../AppText';
import { Column } from '../Layout';
import { Touchable } from '../Touchable';

type Props = FieldBinding<boolean> & { label: string; hint?: string; disabled?: boolean };

/** The whole row toggles, which is easier to hit with gloves than a bare switch. */
export function SwitchField({ label, hint, value, onChange, disabled }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column grow>
        <AppText variant="bodyStrong">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </Column>
      <View style={[styles.track, value && styles.activeTrack, disabled && styles.disabled]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.small,
  },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.controlBorder },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primaryFill },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.onFill },
  disabled: { opacity: 0.45 },
}));
