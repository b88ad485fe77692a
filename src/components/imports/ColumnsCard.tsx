import type { ReactNode } from 'react';

import { MappingRow } from './MappingRow';
import { buildColumnOptions, findMappedField } from '../../domain/imports/corrections';
import type { CorrectionProps } from '../../domain/imports/types';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';

export function ColumnsCard({ job, onChange }: CorrectionProps): ReactNode {
  const options = job.fields.map(({ name, label }) => ({ value: name, label }));
  return (
    <Card
      title="Your columns"
      accessory={
        <AppText variant="caption" color="textSecondary">
          {Object.keys(job.columnMapping).length} of {job.columns.length} matched
        </AppText>
      }
    >
      <DividedList>
        {job.columns.map(({ header, example }) => (
          <MappingRow
            key={header}
            source={header}
            description={example || 'Empty'}
            pickerLabel={`Import ${header} as`}
            options={options}
            unmappedLabel="Leave out"
            value={findMappedField(job, header)}
            onChange={(field) => onChange(buildColumnOptions(job, header, field))}
          />
        ))}
      </DividedList>
    </Card>
  );
}
