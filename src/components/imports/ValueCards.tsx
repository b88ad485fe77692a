import type { ReactNode } from 'react';

import { MappingRow } from './MappingRow';
import type { CorrectionProps } from '../../domain/imports/types';
import { formatCount } from '../../utils/text';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';

export function ValueCards({ job, onChange }: CorrectionProps): ReactNode {
  return job.valueGroups.map(({ field, label, options, values }) => {
    const unknownCount = values.filter(({ option }) => !option).length;
    return (
      <Card
        key={field}
        title={`${label} values`}
        accessory={
          unknownCount > 0 && <Badge label={`${unknownCount} unknown`} tone="red" icon="alert-circle" />
        }
      >
        <DividedList>
          {values.map(({ text, rowCount, option }) => (
            <MappingRow
              key={text}
              source={text}
              description={formatCount(rowCount, 'row')}
              pickerLabel={`${label} ${text} means`}
              options={options}
              unmappedLabel="Choose…"
              isRequired
              value={option}
              onChange={(next = '') => onChange({ valueMapping: { [field]: { [text]: next } } })}
            />
          ))}
        </DividedList>
      </Card>
    );
  });
}
