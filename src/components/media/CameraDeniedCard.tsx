import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column } from '../ui/Layout';

type Props = {
  /** Completes "Tappet needs the camera to …". */
  purpose: string;
  /** Completes "…, or … instead". */
  alternative: string;
  onRetry(): void;
};

export function CameraDeniedCard({ purpose, alternative, onRetry }: Props): ReactNode {
  // A web page cannot open the browser's settings.
  const isWeb = Platform.OS === 'web';
  return (
    <Card>
      <Column gap="md" align="center">
        <IconTile isRound icon="camera" tone="blue" size={64} />
        <AppText variant="title" align="center" role="heading" aria-level={2}>
          Camera access is off
        </AppText>
        <AppText color="textSecondary" align="center">
          {`Tappet needs the camera to ${purpose}. Allow it in ${isWeb ? 'your browser’s site settings' : 'Settings'}, or ${alternative} instead.`}
        </AppText>
        {isWeb ? (
          <Button variant="secondary" icon="refresh" label="Try again" onPress={onRetry} />
        ) : (
          <Button icon="settings" label="Open settings" onPress={openSettings} />
        )}
      </Column>
    </Card>
  );
}
