import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useConfirmation } from '../../context/confirmation';
import { useSyncClient } from '../../context/services';
import { useTheme } from '../../context/theme';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import { useAction } from '../../hooks/useAction';
import { useCopyText } from '../../hooks/useCopyText';
import { useFileDownload } from '../../hooks/useFileDownload';
import type { Site } from '../../types/api';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SwitchField } from '../ui/fields/SwitchField';
import { Column, Row } from '../ui/Layout';

export function RequestLinkCard({ site, initialUrl }: { site: Site; initialUrl?: string }): ReactNode {
  const { api } = useSyncClient();
  const requestConfirmation = useConfirmation();
  const isOnline = useIsOnline();
  const [url, setUrl] = useState(initialUrl);
  const path = { site_id: site.id };

  const toggle = useAction(async (isEnabled: boolean) => {
    if (isEnabled)
      return setUrl((await api.sendRequest('put', '/work-request-links/{site_id}', { path })).url);
    const isConfirmed = await requestConfirmation({
      title: `Turn off the link for ${site.name}?`,
      message: 'Its posters stop working for good. Turning it on again makes a new link.',
      confirmLabel: 'Turn off',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.sendRequest('delete', '/work-request-links/{site_id}', { path });
    setUrl(undefined);
  });

  return (
    <Card>
      <SwitchField
        label={site.name}
        hint={url ? 'Taking requests' : 'Not taking requests'}
        value={url !== undefined}
        disabled={!isOnline || toggle.isRunning}
        onChange={toggle.runAction}
      />
      {url !== undefined && <LinkDetails site={site} url={url} />}
    </Card>
  );
}

function LinkDetails({ site, url }: { site: Site; url: string }): ReactNode {
  const { colors } = useTheme();
  const copyText = useCopyText();
  const downloadFile = useFileDownload();
  const isOnline = useIsOnline();
  const printing = useAction(() =>
    downloadFile('request-poster.pdf', { url: `/work-request-links/${site.id}/poster` }),
  );

  return (
    <>
      <Row gap="md">
        <View accessible role="img" aria-label={`QR code of the link for ${site.name}`}>
          <QRCode value={url} size={112} quietZone={8} color={colors.ink} backgroundColor={colors.paper} />
        </View>
        <Column grow>
          <AppText selectable variant="small" color="textSecondary">
            {url}
          </AppText>
        </Column>
      </Row>
      <Row gap="sm" wrap>
        <Button
          grow
          variant="secondary"
          icon="copy-outline"
          label="Copy link"
          onPress={() => copyText(url)}
        />
        <Button
          grow
          icon="print"
          label="Print poster"
          disabled={!isOnline}
          isLoading={printing.isRunning}
          onPress={printing.runAction}
        />
      </Row>
    </>
  );
}
