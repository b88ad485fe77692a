import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { RevealScrollView } from './RevealScrollView';
import { useFocusRestoration } from './useFocusRestoration';
import { createStylesHook } from '../../context/theme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { radius, spacing } from '../../theme/tokens';

const ANIMATION_MS = 160;

/** Lets a sheet tell the sheet that contains it to hide from screen readers. */
const ParentSheetContext = createContext<((isCovered: boolean) => void) | null>(null);

export type SheetProps = {
  title: string;
  /** Defaults to true, for a sheet that is mounted only while it is open. */
  isVisible?: boolean;
  onClose(): void;
  /** Runs after `isVisible` became false and the sheet has left. iOS cannot present anything before that. */
  onHidden?(): void;
  footer?: ReactNode;
  /** Pass false when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  children?: ReactNode;
};

/** A bottom sheet on phones and a centred dialog on wider screens. Screens use Sheet. */
export function SheetFrame({
  title,
  isVisible = true,
  onClose,
  onHidden,
  footer,
  isScrollable = true,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { isPhone } = useBreakpoint();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [isCovered, setIsCovered] = useState(false);
  const setIsParentCovered = useContext(ParentSheetContext);
  const contentStyle = [styles.content, Boolean(footer) && styles.contentAboveFooter];
  const notifyHidden = (): void => onHidden?.();

  useFocusRestoration();
  useEffect(() => {
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [setIsParentCovered]);

  return (
    <ParentSheetContext value={setIsCovered}>
      <Modal
        aria-hidden={isCovered && Platform.OS === 'web'}
        isVisible={isVisible}
        aria-label={title}
        onBackButtonPress={onClose}
        // On iOS onModalHide precedes the native dismissal, which would close a picker opened by `onHidden`.
        {...(Platform.OS === 'ios' ? { onDismiss: notifyHidden } : { onModalHide: notifyHidden })}
        customBackdrop={<Backdrop onPress={onClose} />}
        backdropOpacity={1}
        animationIn={isPhone ? 'slideInUp' : 'fadeIn'}
        animationOut={isPhone ? 'slideOutDown' : 'fadeOut'}
        animationInTiming={ANIMATION_MS}
        animationOutTiming={ANIMATION_MS}
        backdropTransitionInTiming={ANIMATION_MS}
        backdropTransitionOutTiming={ANIMATION_MS}
        deviceWidth={frame.width}
        deviceHeight={frame.height}
        statusBarTranslucent
        style={styles.modal}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[isPhone ? styles.bottomAligned : styles.centred, { marginTop: insets.top + spacing.xl }]}
        >
          <View
            style={[
              styles.panel,
              isPhone ? { paddingBottom: insets.bottom } : styles.dialog,
              !isPhone && setIsParentCovered && styles.nestedDialog,
            ]}
          >
            <Row gap="sm" style={styles.header}>
              <AppText
                grow
                variant="title"
                role="heading"
                aria-level={2}
                numberOfLines={3}
                style={styles.title}
              >
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </Row>
            {isScrollable ? (
              <RevealScrollView style={styles.shrink} contentContainerStyle={contentStyle}>
                {children}
              </RevealScrollView>
            ) : (
              <View style={[styles.shrink, contentStyle]}>{children}</View>
            )}
            {footer && (
              <Column gap="sm" style={styles.footer}>
                {footer}
              </Column>
            )}
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </ParentSheetContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  modal: { margin: 0 },
  bottomAligned: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xl,
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  dialog: { width: 500, borderRadius: radius.sheet },
  nestedDialog: { width: 440 },
  header: { paddingTop: spacing.md, paddingLeft: 20, paddingRight: spacing.sm },
  shrink: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: 20, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  contentAboveFooter: { paddingBottom: spacing.sm },
  title: { marginVertical: spacing.sm },
  footer: { paddingTop: spacing.sm, paddingHorizontal: 20, paddingBottom: 20 },
}));
