import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { IconName } from '../../theme/appearance';
import { Notice } from '../ui/Notice';

type Props = {
  icon: IconName;
  message: string;
  /** Asks again. Omit it when the system no longer shows its prompt. */
  onRequest?(): unknown;
};

/** Explains a denied permission and leads to where it can be allowed. A web page cannot open the browser's settings. */
export function PermissionNotice({ icon, message, onRequest }: Props): ReactNode {
  if (Platform.OS === 'web')
    return (
      <Notice tone="grey" icon={icon} message={`${message} Allow it in your browser’s site settings.`} />
    );
  const instruction = onRequest ? 'Tap to allow it.' : 'Tap to open settings.';
  return (
    <Notice
      tone="grey"
      icon={icon}
      message={`${message} ${instruction}`}
      onPress={onRequest ?? openSettings}
    />
  );
}
