import type { ReactNode } from 'react';

import { useConfirmation } from '../../context/confirmation';
import type { FieldBinding } from '../../hooks/useForm';
import { Chip } from '../ui/Chip';
import { FieldFrame } from '../ui/fields/FieldFrame';
import { Row } from '../ui/Layout';

export function PreviousCodesField({ value: codes, onChange }: FieldBinding<string[]>): ReactNode {
  const requestConfirmation = useConfirmation();
  if (codes.length === 0) return null;

  async function removeCode(code: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this earlier code?',
      message: `Labels with ${code} stop opening this asset, and another asset can take the code.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) onChange(codes.filter((other) => other !== code));
  }

  return (
    <FieldFrame label="Earlier codes" hint="Labels with these codes still open this asset">
      <Row gap="sm" wrap>
        {codes.map((code) => (
          <Chip
            key={code}
            label={code}
            accessibilityLabel={`Remove ${code}`}
            trailingIcon="close"
            onPress={() => removeCode(code)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
