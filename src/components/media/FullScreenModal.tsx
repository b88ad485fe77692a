import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../context/theme';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { DialogProvider } from '../ui/DialogProvider';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { ToastProvider } from '../ui/ToastProvider';

type Props = { title: string; subtitle?: string; onClose(): void; children: ReactNode };

/** The dark frame of the camera and the viewer. A modal covers the app's own toasts, dialogs and gesture root. */
export function FullScreenModal({ title, subtitle, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.root}>
        <ToastProvider>
          <DialogProvider>
            <Column
              grow
              style={{ marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }}
            >
              <Row gap="md" style={styles.header}>
                <IconButton isOnFill icon="close" label="Close" onPress={onClose} />
                <Column grow>
                  <AppText variant="heading" color="onFill" role="heading" aria-level={2}>
                    {title}
                  </AppText>
                  {subtitle !== undefined && (
                    <AppText variant="caption" color="onFill" aria-live="polite">
                      {subtitle}
                    </AppText>
                  )}
                </Column>
              </Row>
              {children}
            </Column>
          </DialogProvider>
        </ToastProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.viewerBackground },
  header: { padding: spacing.md },
}));
