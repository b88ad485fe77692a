import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

type Props = {
  message: string;
  /** Asks again. Omit it when the system no longer shows its prompt. */
  onRequest?(): unknown;
};

/** Explains a denied permission and leads to where it can be allowed. A web page cannot open the browser's settings. */
export function PermissionNotice({ message, onRequest }: Props): ReactNode {
  const onPress = Platform.OS === 'web' ? undefined : (onRequest ?? openSettings);
  const tapInstruction = onRequest ? 'Tap to allow it.' : 'Tap to open settings.';
  const text = `${message} ${onPress ? tapInstruction : 'Allow access in your browser’s site settings.'}`;
  const caption = (
    <AppText variant="caption" color="textSecondary" align="center">
      {text}
    </AppText>
  );
  return onPress ? (
    <Touchable label={text} onPress={onPress} style={styles.button}>
      {caption}
    </Touchable>
  ) : (
    caption
  );
}

const styles = StyleSheet.create({ button: { minHeight: TOUCH_TARGET, justifyContent: 'center' } });
