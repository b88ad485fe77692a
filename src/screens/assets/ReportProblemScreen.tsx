import type { ReactNode } from 'react';

import { AssetField } from '../../components/assets/AssetField';
import { OpenWorkCard } from '../../components/assets/OpenWorkCard';
import { ReportPhotosField } from '../../components/assets/ReportPhotosField';
import { PickerField } from '../../components/ui/fields/PickerField';
import { SwitchField } from '../../components/ui/fields/SwitchField';
import { TextField } from '../../components/ui/fields/TextField';
import { FormScreen } from '../../components/ui/FormScreen';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { listRecordOptions } from '../../components/ui/options';
import { useToast } from '../../context/toast';
import {
  buildReportMutations,
  problemReportSchema,
  type ProblemReportValues,
} from '../../domain/assets/problemReport';
import { useAttachPhotos } from '../../hooks/media/useAttachPhotos';
import { useAccessibleSites, useDefaultSiteId } from '../../hooks/organisation/useOrganisation';
import { useHasLoadedRecords, useRecord } from '../../hooks/records/useRecords';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import { useForm } from '../../hooks/useForm';
import type { ScreenPropsOf } from '../../types/navigation';
import { generateId } from '../../utils/ids';

const TITLE = 'Report a problem';

export function ReportProblemScreen(props: ScreenPropsOf<'ReportProblem'>): ReactNode {
  return useHasLoadedRecords() ? <ReportForm {...props} /> : <MissingRecordScreen title={TITLE} isLoading />;
}

function ReportForm({ navigation, route }: ScreenPropsOf<'ReportProblem'>): ReactNode {
  const attachPhotos = useAttachPhotos();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const sites = useAccessibleSites();
  const form = useForm<ProblemReportValues>({
    initialValues: {
      assetId: route.params?.assetId ?? null,
      siteId: useDefaultSiteId(),
      title: '',
      description: '',
      photos: [],
      isAssetDown: false,
    },
    schema: problemReportSchema,
    onSubmit: sendReport,
  });
  const asset = useRecord('assets', form.values.assetId);

  async function sendReport(values: ProblemReportValues): Promise<void> {
    const id = generateId();
    await attachPhotos(
      { id, title: values.title },
      values.photos,
      ...buildReportMutations(id, values, asset),
    );
    showToast(isOnline ? 'Problem reported' : 'Saved. It is sent when you are back online.');
    navigation.replace('WorkOrderDetail', { id });
  }

  const isAssetFixed = asset !== undefined && asset.id === route.params?.assetId;
  return (
    <FormScreen
      title={TITLE}
      subtitle={isAssetFixed ? `${asset.name} · ${asset.code}` : undefined}
      form={form}
      submitLabel="Send report"
      submitIcon="send"
    >
      {!isAssetFixed && <AssetField {...form.bindField('assetId')} />}
      {!asset && sites.length > 1 && (
        <PickerField label="Site" options={listRecordOptions(sites)} {...form.bindField('siteId')} />
      )}
      {asset && <OpenWorkCard assetId={asset.id} title="Already reported?" />}
      <TextField
        autoFocus={isAssetFixed}
        label="What is wrong?"
        placeholder="For example Gearbox oil leak"
        returnKeyType="done"
        {...form.bindField('title')}
      />
      {asset?.status === 'running' && (
        <SwitchField
          label="The asset is down"
          hint="Downtime counts from now"
          {...form.bindField('isAssetDown')}
        />
      )}
      <ReportPhotosField {...form.bindField('photos')} />
      <TextField multiline label="Details" {...form.bindField('description')} />
    </FormScreen>
  );
}
