import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { QrLabelSheet } from './QrLabelSheet';
import { isManager } from '../../domain/permissions';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import type { Asset } from '../../types/api';
import { Button, type ButtonProps } from '../ui/Button';
import { Row } from '../ui/Layout';

// On a narrower phone, both buttons fit on one line only without icons.
const MIN_WIDTH_WITH_ICONS = 380;

export function AssetActions({ asset }: { asset: Asset }): ReactNode {
  const navigation = useNavigation();
  const member = useCurrentMember();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS;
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
        <Button
          grow
          variant="secondary"
          icon={hasIcons ? 'qr-code' : undefined}
          label="Show QR"
          onPress={() => setIsLabelOpen(true)}
        />
        {asset.status !== 'retired' && (
          <Button grow {...mainAction} icon={hasIcons ? mainAction.icon : undefined} />
        )}
      </Row>
      {isLabelOpen && <QrLabelSheet asset={asset} onClose={() => setIsLabelOpen(false)} />}
    </>
  );
}
