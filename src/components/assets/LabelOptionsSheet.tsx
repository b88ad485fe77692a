import type { ReactNode } from 'react';

import { useToast } from '../../context/toast';
import { LABEL_SHEETS, type SheetFormat } from '../../domain/assets/labelSheets';
import { useFileDownload } from '../../hooks/useFileDownload';
import { useForm } from '../../hooks/useForm';
import { formatCount } from '../../utils/text';
import { PickerField } from '../ui/fields/PickerField';
import { Notice } from '../ui/Notice';
import { listEnumOptions } from '../ui/options';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';

export function LabelOptionsSheet({ assetIds, onClose }: { assetIds: string[]; onClose(): void }): ReactNode {
  const downloadFile = useFileDownload();
  const showToast = useToast();
  const form = useForm<{ sheetFormat: SheetFormat; skipCount: string }>({
    initialValues: { sheetFormat: 'a4_21', skipCount: '0' },
    async onSubmit({ sheetFormat, skipCount }) {
      const data = { assetIds, sheetFormat, skipCount: Number(skipCount) };
      await downloadFile('Asset labels.pdf', { method: 'post', url: '/assets/labels', data });
      showToast('Your labels are ready to print');
      onClose();
    },
  });
  const sheet = LABEL_SHEETS[form.values.sheetFormat];
  const startOptions = Array.from({ length: sheet.labelCount }, (_, index) => ({
    value: String(index),
    label: `Label ${index + 1}`,
  }));
  return (
    <Sheet
      title={`Print ${formatCount(assetIds.length, 'label')}`}
      onClose={onClose}
      footer={<SubmitButton needsConnection form={form} submitLabel="Create PDF" submitIcon="print" />}
    >
      <PickerField
        label="Label sheet"
        hint={sheet.description}
        options={listEnumOptions(LABEL_SHEETS)}
        value={form.values.sheetFormat}
        onChange={(sheetFormat) => form.setValues({ sheetFormat, skipCount: '0' })}
      />
      <PickerField
        label="Start at"
        hint="To use up a partly used sheet"
        options={startOptions}
        {...form.bindField('skipCount')}
      />
      <Notice tone="blue" icon="information-circle" message="Print at actual size, not scaled to fit." />
    </Sheet>
  );
}
