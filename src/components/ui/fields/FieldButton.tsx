import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { IconName } from '../../../theme/appearance';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';

type Props = FieldFrameProps & {
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
  children?: ReactNode;
};

/** A field that shows its value and opens a picker, which is passed as `children`. */
export function FieldButton({
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  onPress,
  children,
  ...frameProps
}: Props): ReactNode {
  const styles = useFieldStyles();

  function openPicker(): void {
    // A sheet avoids only a keyboard that opens after it, and iOS refocuses the previous input when it closes.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        label={`${frameProps.label}: ${text || placeholder}`}
        onPress={openPicker}
        style={[styles.control, styles.padded, frameProps.error !== undefined && styles.invalid]}
      >
        <AppText grow color={text ? 'text' : 'textSecondary'} numberOfLines={3}>
          {text || placeholder}
        </AppText>
        <Icon name={icon} size={18} />
      </Touchable>
      {children}
    </FieldFrame>
  );
}
