import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../context/theme';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Layout';

export function Viewfinder({ hint }: { hint: string }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="lg" align="center">
      <View style={styles.outline} />
      <View style={styles.hint}>
        <AppText color="onFill" align="center">
          {hint}
        </AppText>
      </View>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  outline: { width: 244, height: 244, borderRadius: 28, borderWidth: 3, borderColor: colors.viewerAccent },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.viewerBackground,
  },
}));
