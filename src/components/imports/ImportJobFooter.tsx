import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ImportStep } from './ImportSteps';
import { IMPORT_KIND_APPEARANCES } from '../../domain/imports/presentation';
import type { ImportJob, ImportKind } from '../../domain/imports/types';
import { useIsOnline } from '../../hooks/sync/useSyncStatus';
import { formatCount } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';

const LIST_ACTIONS = {
  assets: StackActions.popTo('Tabs', { screen: 'AssetList' }),
  work_orders: StackActions.popTo('Tabs', { screen: 'WorkOrderList' }),
  parts: StackActions.replace('Inventory'),
  schedules: StackActions.replace('ScheduleList'),
} satisfies Record<ImportKind, object>;

type Props = {
  job: ImportJob;
  step: ImportStep;
  onPreviewChange(isPreviewOpen: boolean): void;
  onCommit(): void;
};

export function ImportJobFooter({ job, step, onPreviewChange, onCommit }: Props): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const rowCount = job.createdCount + job.updatedCount;
  const chooseAnotherFile = (): void => navigation.navigate('Import', { kind: job.kind }, { pop: true });

  switch (step) {
    case 'File':
      return <Button label="Choose another file" onPress={chooseAnotherFile} />;
    case 'Columns':
      return (
        <Column gap="sm">
          {job.status === 'needs_input' && (
            <AppText variant="caption" color="textSecondary" align="center">
              Make the choice at the top to continue
            </AppText>
          )}
          <Button
            label="Preview import"
            isLoading={job.status === 'validating' && isOnline}
            disabled={job.status !== 'ready'}
            onPress={() => onPreviewChange(true)}
          />
        </Column>
      );
    case 'Preview':
      return (
        <Row gap="sm">
          <Button
            variant="outline"
            label="Back"
            accessibilityLabel="Back to columns"
            onPress={() => onPreviewChange(false)}
          />
          <Button
            label={rowCount > 0 ? `Import ${formatCount(rowCount, 'row')}` : 'Nothing to import'}
            disabled={rowCount === 0 || !isOnline}
            grow
            onPress={onCommit}
          />
        </Row>
      );
    case 'Import':
      return (
        <Column gap="sm">
          <Button
            label={`View ${IMPORT_KIND_APPEARANCES[job.kind].label.toLowerCase()}`}
            onPress={() => navigation.dispatch(LIST_ACTIONS[job.kind])}
          />
          <Button variant="link" label="Import another file" onPress={chooseAnotherFile} />
        </Column>
      );
  }
}
