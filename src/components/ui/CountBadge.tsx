import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { createStylesHook } from '../../context/theme';
import { radius } from '../../theme/tokens';

const MAX_SHOWN_COUNT = 99;

export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge} aria-hidden>
      <AppText variant="badge" color="onFill" align="center" maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.dangerFill,
  },
}));
