import type { ReactNode } from 'react';

import type { Schemas } from '../../types/api';
import { ActionSheet, type MenuAction } from '../ui/ActionMenu';

export type FileFormat = Schemas['ExportRequest']['format'];

type Props = {
  title: string;
  extraActions?: MenuAction[];
  onSelect(format: FileFormat): void;
  onClose(): void;
};

export function FileFormatSheet({ title, extraActions = [], onSelect, onClose }: Props): ReactNode {
  return (
    <ActionSheet
      title={title}
      onClose={onClose}
      actions={[
        {
          label: 'Excel workbook',
          description: 'Keeps dates and leading zeros',
          icon: 'grid',
          tone: 'green',
          onPress: () => onSelect('xlsx'),
        },
        {
          label: 'CSV file',
          description: 'Plain text that any program can read',
          icon: 'document-text',
          onPress: () => onSelect('csv'),
        },
        ...extraActions,
      ]}
    />
  );
}
