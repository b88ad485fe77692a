import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { createStylesHook } from '../../context/theme';
import { ToastContext, type ShowToast, type ToastKind } from '../../context/toast';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { radius, spacing } from '../../theme/tokens';

const DURATIONS_MS: Record<ToastKind, number> = { success: 2500, error: 7000 };
const FOOTER_CLEARANCE = 128;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A phone's keyboard would hide a toast at the bottom.
  const position = useBreakpoint().isPhone
    ? { top: insets.top + spacing.xs }
    : { bottom: insets.bottom + FOOTER_CLEARANCE, alignItems: 'center' as const };
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);
  const showToast = useCallback<ShowToast>((message, kind = 'success') => setToast({ message, kind }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <View role="status" style={[styles.container, position]}>
        {toast && (
          <Row gap="sm" style={[styles.toast, styles[toast.kind]]}>
            <Icon name={toast.kind === 'error' ? 'alert-circle' : 'checkmark-circle'} color="onFill" />
            <AppText variant="label" color="onFill">
              {toast.message}
            </AppText>
          </Row>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    pointerEvents: 'none',
  },
  toast: {
    minHeight: 56,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    boxShadow: shadows.floating,
  },
  success: { backgroundColor: colors.inverseFill },
  error: { backgroundColor: colors.dangerFill },
}));
