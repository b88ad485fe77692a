import { useEffect, useRef, type ReactNode } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from './doubleTap';
import { createStylesHook, useTheme } from '../../../context/theme';
import type { FieldBinding } from '../../../hooks/useForm';
import { playSelectionHaptic } from '../../../services/haptics';
import { radius, spacing } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { FieldFrame } from '../../ui/fields/FieldFrame';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Touchable } from '../../ui/Touchable';

const CHOICES = [
  { isPassed: true, label: 'Pass', tone: 'green', icon: 'checkmark-circle' },
  { isPassed: false, label: 'Fail', tone: 'red', icon: 'close-circle' },
] as const;

type Props = FieldBinding<boolean | null> & { onAdvance(): void };

export function PassFailField({ value, onChange, onAdvance, ...frameProps }: Props): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function selectChoice(isPassed: boolean): void {
    playSelectionHaptic();
    onChange(isPassed);
    clearTimeout(timerRef.current);
    if (isPassed) timerRef.current = setTimeout(onAdvance, DOUBLE_TAP_INTERVAL_MS);
  }

  return (
    <FieldFrame label="Result" isLabelHidden {...frameProps}>
      <Row role="radiogroup" aria-label="Result" gap="md" align="stretch">
        {CHOICES.map(({ isPassed, label, tone, icon }) => {
          const isSelected = value === isPassed;
          const selectedStyle = {
            borderWidth: 2,
            borderColor: tones[tone].text,
            backgroundColor: tones[tone].tint,
          };
          return (
            <Touchable
              key={label}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => selectChoice(isPassed)}
              style={[styles.choice, isSelected && selectedStyle]}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={36}
                tone={isSelected ? tone : 'grey'}
              />
              <AppText variant="heading" tone={isSelected ? tone : 'grey'}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  choice: {
    flex: 1,
    minHeight: 108,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
}));
