import { useState, type ReactNode } from 'react';

import { buildExportFileName } from '../../domain/exports/fileNames';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import { useAction } from '../../hooks/useAction';
import { useFileDownload } from '../../hooks/useFileDownload';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SwitchField } from '../ui/fields/SwitchField';

export function OrganisationDataCard(): ReactNode {
  const isOnline = useIsOnline();
  const downloadFile = useFileDownload();
  const [includeMedia, setIncludeMedia] = useState(true);
  const { runAction: downloadData, isRunning } = useAction(() =>
    downloadFile(buildExportFileName('tappet data', 'zip'), {
      url: '/exports/organisation',
      params: { includeMedia },
    }),
  );

  return (
    <Card title="Your data">
      <AppText variant="small" color="textSecondary">
        {isOnline
          ? 'Every record of every site in one ZIP file, to open in Excel or move to another system.'
          : 'Downloading your data needs a connection.'}
      </AppText>
      <SwitchField
        label="Include photos, voice notes and documents"
        hint="They can make the download very large"
        value={includeMedia}
        onChange={setIncludeMedia}
      />
      <Button
        variant="secondary"
        icon="download-outline"
        label="Download all data"
        isLoading={isRunning}
        disabled={!isOnline}
        onPress={downloadData}
      />
    </Card>
  );
}
