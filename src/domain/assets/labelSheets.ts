import type { Schemas } from '../../types/api';

export type SheetFormat = Schemas['AssetLabelsRequest']['sheetFormat'];

export const MAX_LABEL_COUNT = 1000;

export const LABEL_SHEETS: Record<SheetFormat, { label: string; description: string; labelCount: number }> = {
  a4_21: { label: 'A4, 21 labels', description: '63.5 × 38.1 mm, such as Avery L7160', labelCount: 21 },
  a4_8: { label: 'A4, 8 labels', description: '99.1 × 67.7 mm, such as Avery L7165', labelCount: 8 },
  letter_30: { label: 'Letter, 30 labels', description: '2⅝ × 1 in, such as Avery 5160', labelCount: 30 },
  letter_10: { label: 'Letter, 10 labels', description: '4 × 2 in, such as Avery 5163', labelCount: 10 },
};
