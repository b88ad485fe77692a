import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { isManager } from '../../domain/permissions';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import type { Appearance } from '../../theme/appearance';
import type { Asset } from '../../types/api';
import { AppText } from '../ui/AppText';
import type { ButtonProps } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Layout';

export function InstructionsSection({ asset }: { asset: Asset }): ReactNode {
  return (
    <TextSection
      assetId={asset.id}
      text={asset.instructions}
      label="Instructions"
      icon="book"
      tone="blue"
      emptyMessage="Managers can write down how to service and repair this asset."
    />
  );
}

export function SafetySection({ asset }: { asset: Asset }): ReactNode {
  return (
    <TextSection
      assetId={asset.id}
      text={asset.safety}
      label="Safety protocols"
      icon="warning"
      tone="amber"
      emptyMessage="Managers can write down the rules that every work order for this asset shows first."
    />
  );
}

type Props = Appearance & { assetId: string; text: string; emptyMessage: string };

function TextSection({ assetId, text, label, icon, tone, emptyMessage }: Props): ReactNode {
  const navigation = useNavigation();
  const member = useCurrentMember();
  if (text.trim() === '') {
    const addAction: ButtonProps = {
      label: `Add ${label.toLowerCase()}`,
      variant: 'secondary',
      onPress: () => navigation.navigate('AssetEditor', { id: assetId }),
    };
    return (
      <EmptyState
        icon={icon}
        tone={tone}
        title={`No ${label.toLowerCase()} yet`}
        message={emptyMessage}
        action={isManager(member) ? addAction : undefined}
      />
    );
  }
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={36} />
        <AppText variant="heading" role="heading" aria-level={2}>
          {label}
        </AppText>
      </Row>
      <AppText selectable>{text.trim()}</AppText>
    </Card>
  );
}
