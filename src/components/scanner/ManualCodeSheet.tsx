import type { ReactNode } from 'react';
import { object } from 'yup';

import { findAssetByCode } from '../../domain/assets/codes';
import { UNKNOWN_ASSET_MESSAGE } from '../../domain/assets/errorMessages';
import { createNameSchema } from '../../domain/validation';
import { useRecords } from '../../hooks/records/useRecords';
import { useForm } from '../../hooks/useForm';
import { TextField } from '../ui/fields/TextField';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';

type Props = { onEnterCode(code: string): void; onClose(): void };

export function ManualCodeSheet({ onEnterCode, onClose }: Props): ReactNode {
  const assets = useRecords('assets');
  const form = useForm({
    initialValues: { code: '' },
    schema: object({
      code: createNameSchema('Enter the code').test(
        'known',
        UNKNOWN_ASSET_MESSAGE,
        (code) => !code || findAssetByCode(assets, code) !== undefined,
      ),
    }),
    async onSubmit({ code }) {
      onClose();
      onEnterCode(code);
    },
  });
  return (
    <Sheet
      title="Type the asset code"
      onClose={onClose}
      footer={<SubmitButton form={form} submitLabel="Open asset" />}
    >
      <TextField
        autoFocus
        label="Asset code"
        hint="It is printed on the label, next to the QR code"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
        {...form.bindField('code')}
      />
    </Sheet>
  );
}
