import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../context/theme';
import { radius } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Layout';

const STEPS = ['File', 'Columns', 'Preview', 'Import'] as const;

export type ImportStep = (typeof STEPS)[number];

export function ImportSteps({ currentStep }: { currentStep: ImportStep }): ReactNode {
  const styles = useStyles();
  const currentIndex = STEPS.indexOf(currentStep);
  return (
    <Row
      gap="sm"
      align="flex-start"
      accessible
      role="group"
      aria-label={`Step ${currentIndex + 1} of ${STEPS.length}: ${currentStep}`}
    >
      {STEPS.map((step, index) => (
        <Column key={step} gap="xs" grow>
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          <AppText variant="captionStrong" color={step === currentStep ? 'primary' : 'textSecondary'}>
            {step}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colors.track },
  reachedBar: { backgroundColor: colors.primary },
}));
