import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { QrLabelSheet } from './QrLabelSheet';
import { isManager } from '../../domain/permissions';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import type { Asset } from '../../types/api';
import { Button, type ButtonProps } from '../ui/Button';
import { Row } from '../ui/Layout';

export function AssetActions({ asset }: { asset: Asset }): ReactNode {
  const navigation = useNavigation();
  const member = useCurrentMember();
  const [isLabelOpen, setIsLabelOpen] = useState(false);
  const mainAction: ButtonProps = isManager(member)
    ? {
        icon: 'add',
        label: 'New work order',
        accessibilityLabel: 'New work order for this asset',
        onPress: () => navigation.navigate('NewWorkOrder', { assetId: asset.id }),
      }
    : {
        icon: 'megaphone',
        label: 'Report a problem',
        onPress: () => navigation.navigate('ReportProblem', { assetId: asset.id }),
      };
  return (
    <>
      <Row gap="sm" wrap>
        <Button grow variant="secondary" icon="qr-code" label="Show QR" onPress={() => setIsLabelOpen(true)} />
        {asset.status !== 'retired' && <Button grow {...mainAction} />}
      </Row>
      {isLabelOpen && <QrLabelSheet asset={asset} onClose={() => setIsLabelOpen(false)} />}
    </>
  );
}
