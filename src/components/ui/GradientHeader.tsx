import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandGradient } from './BrandGradient';
import { radius, spacing } from '../../theme/tokens';

export function GradientHeader({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <BrandGradient style={[styles.header, { paddingTop: insets.top + spacing.lg }]}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    padding: spacing.lg,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
});
