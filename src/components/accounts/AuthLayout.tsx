import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../context/theme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { BrandGradient } from '../ui/BrandGradient';
import { Column } from '../ui/Layout';
import { Logo } from '../ui/Logo';
import { RevealScrollView } from '../ui/RevealScrollView';

type Props = { title: string; description?: string; children: ReactNode };

export function AuthLayout({ title, description, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isPhone } = useBreakpoint();
  return (
    <BrandGradient role="main" style={styles.fill}>
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        <RevealScrollView bounces={false} contentContainerStyle={!isPhone && styles.centred}>
          <Column
            gap="sm"
            align="center"
            justify="center"
            style={[styles.brand, isPhone && styles.phoneBrand]}
          >
            <Logo size={72} />
            <AppText variant="display" color="onFill">
              Tappet
            </AppText>
            <AppText color="onFill">Keep every machine running.</AppText>
          </Column>
          <Column
            gap="md"
            style={[styles.panel, isPhone ? { paddingBottom: insets.bottom + spacing.lg } : styles.card]}
          >
            <Column gap="xs">
              <AppText variant="title" role="heading" aria-level={1}>
                {title}
              </AppText>
              {description !== undefined && (
                <AppText variant="small" color="textSecondary">
                  {description}
                </AppText>
              )}
            </Column>
            {children}
          </Column>
        </RevealScrollView>
      </KeyboardAvoidingView>
    </BrandGradient>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  fill: { flex: 1 },
  centred: { alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.xl },
  brand: { padding: spacing.xl },
  phoneBrand: { flexGrow: 1 },
  panel: {
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  card: { width: 440, borderRadius: radius.sheet, boxShadow: shadows.floating },
}));
