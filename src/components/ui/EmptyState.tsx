import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { useTheme } from '../../context/theme';
import type { IconName } from '../../theme/appearance';
import type { Tone } from '../../theme/palettes';
import { radius, spacing } from '../../theme/tokens';

type Props = { icon: IconName; tone?: Tone; title: string; message: string; action?: ButtonProps };

export function EmptyState({ icon, tone = 'blue', title, message, action }: Props): ReactNode {
  const { colors, tones } = useTheme();
  // The grey tint is too close to the screen's background.
  const tint = tone === 'grey' ? colors.track : tones[tone].tint;
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <View style={styles.illustration}>
        <View style={[styles.halo, { backgroundColor: tint }]} />
        <View style={[styles.disc, { backgroundColor: tint }]} />
        <Icon name={icon} tone={tone} size={40} />
      </View>
      <Column gap="xs">
        <AppText variant="title" align="center" role="heading" aria-level={2}>
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

export function NoMatchesState({ onClear }: { onClear(): void }): ReactNode {
  const action: ButtonProps = { label: 'Clear filters', variant: 'secondary', onPress: onClear };
  return (
    <EmptyState
      icon="search"
      tone="grey"
      title="No matches"
      message="Try other words or fewer filters."
      action={action}
    />
  );
}

export function ErrorState({ message, onRetry }: { message: string; onRetry(): void }): ReactNode {
  const action: ButtonProps = { label: 'Retry', icon: 'refresh', variant: 'secondary', onPress: onRetry };
  return (
    <EmptyState
      icon="cloud-offline"
      tone="red"
      title="Could not load this"
      message={message}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    maxWidth: 372,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  illustration: { width: 104, height: 104, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', inset: 0, borderRadius: radius.pill, opacity: 0.45 },
  disc: { position: 'absolute', inset: spacing.md, borderRadius: radius.pill },
});
