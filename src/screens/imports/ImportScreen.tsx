import { useState, type ReactNode } from 'react';

import { ImportKindOptions } from '../../components/imports/ImportKindOptions';
import { ImportSteps } from '../../components/imports/ImportSteps';
import { OfflineImportNotice } from '../../components/imports/OfflineImportNotice';
import { RecentImportsCard } from '../../components/imports/RecentImportsCard';
import { TemplateCard } from '../../components/imports/TemplateCard';
import { Button } from '../../components/ui/Button';
import { PickerField } from '../../components/ui/fields/PickerField';
import { Column } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { listRecordOptions } from '../../components/ui/options';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { isImportKind } from '../../domain/imports/presentation';
import { useImportUpload } from '../../hooks/imports/useImportUpload';
import { useAccessibleSites, useDefaultSiteId } from '../../hooks/organisation/useOrganisation';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import type { ScreenPropsOf } from '../../types/navigation';

export function ImportScreen({ route, navigation }: ScreenPropsOf<'Import'>): ReactNode {
  const isOnline = useIsOnline();
  const sites = useAccessibleSites();
  const defaultSiteId = useDefaultSiteId();
  const [chosenSiteId, setChosenSiteId] = useState<string>();
  const { chooseFile, uploadFraction, errorMessage } = useImportUpload(({ id }) =>
    navigation.navigate('ImportJob', { id }),
  );
  const siteId = chosenSiteId ?? defaultSiteId;
  const kind = isImportKind(route.params?.kind) ? route.params.kind : 'assets';

  const footer = (
    <Column gap="sm">
      {!isOnline && <OfflineImportNotice />}
      {errorMessage && (
        <Notice tone="red" icon="alert-circle" title="The file was not accepted." message={errorMessage} />
      )}
      {uploadFraction !== null && <ProgressBar label="Uploading" fraction={uploadFraction} />}
      <Button
        icon="cloud-upload"
        label="Choose a file"
        isLoading={uploadFraction !== null}
        disabled={!isOnline || !siteId}
        onPress={() => siteId && chooseFile(kind, siteId)}
      />
    </Column>
  );

  return (
    <Screen title="Import" subtitle="Move in from a spreadsheet" isNarrow footer={footer}>
      <ImportSteps currentStep="File" />
      <SectionHeading title="What is in your file?" />
      <ImportKindOptions value={kind} onChange={(nextKind) => navigation.setParams({ kind: nextKind })} />
      {siteId && sites.length > 1 && (
        <PickerField
          label="Site"
          hint="For every row that does not name its own site"
          options={listRecordOptions(sites)}
          value={siteId}
          onChange={setChosenSiteId}
        />
      )}
      <TemplateCard kind={kind} />
      {isOnline && <RecentImportsCard />}
    </Screen>
  );
}
