import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../../context/theme';
import { radius, spacing, TOUCH_TARGET, typography } from '../../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { useRevealRef } from '../RevealScrollView';

export type FieldFrameProps = {
  label: string;
  isLabelHidden?: boolean;
  /** A link at the end of the label's line. */
  labelAction?: ReactNode;
  hint?: string;
  error?: string;
  submitCount?: number;
};

/** The label, hint and error around a control. */
export function FieldFrame({
  label,
  isLabelHidden,
  labelAction,
  hint,
  error,
  submitCount = 0,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  // Each submission reveals the field at most once, so correcting it does not scroll.
  const [revealedSubmitCount, setRevealedSubmitCount] = useState(0);
  if (error && submitCount !== revealedSubmitCount) setRevealedSubmitCount(submitCount);
  const ref = useRevealRef(revealedSubmitCount);
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      {!isLabelHidden && (
        <AppText variant="label" tone="grey">
          {label}
        </AppText>
      )}
      {children}
      {/* After the control, so that the Tab key goes from one field straight to the next. */}
      {labelAction && <View style={styles.labelAction}>{labelAction}</View>}
      {error ? (
        <FieldError message={error} />
      ) : (
        hint !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <Row accessible role="alert" gap="xs">
      <Icon name="alert-circle" size={18} color="danger" />
      <AppText variant="small" color="danger">
        {message}
      </AppText>
    </Row>
  );
}

export const useFieldStyles = createStylesHook(({ colors }) => ({
  frame: { gap: 6 },
  labelAction: {
    position: 'absolute',
    top: (typography.label.lineHeight - TOUCH_TARGET) / 2,
    right: -spacing.sm,
  },
  control: {
    minHeight: TOUCH_TARGET + 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.sm },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The control's border shows focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
