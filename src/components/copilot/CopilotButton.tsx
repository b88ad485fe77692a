import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { createStylesHook } from '../../context/theme';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const ROUTE_NAMES = { asset: 'AssetCopilot', work_order: 'WorkOrderCopilot' } as const;
const MIN_WIDTH_WITH_LABEL = 360;

type Props = { contextType: keyof typeof ROUTE_NAMES; contextId: string };

/** Opens Copilot from a screen's header. Where the title needs the width, it shows only its icon. */
export function CopilotButton({ contextType, contextId }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Touchable
      label="Copilot"
      hitSlop={spacing.xs}
      onPress={() => navigation.navigate(ROUTE_NAMES[contextType], { id: contextId })}
      style={styles.button}
    >
      <Icon name="sparkles" size={16} tone="violet" />
      {width / fontScale >= MIN_WIDTH_WITH_LABEL && (
        <AppText variant="label" tone="violet">
          Copilot
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  button: {
    minHeight: TOUCH_TARGET - 2 * spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: tones.violet.tint,
  },
}));
