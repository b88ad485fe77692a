import type { ReactNode } from 'react';

import type { CorrectionProps, ImportJob } from '../../domain/imports/types';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';

const TITLES: Record<ImportJob['questions'][number]['name'], string> = {
  dateOrder: 'Date order',
  decimalSeparator: 'Decimal mark',
  durationUnit: 'Time unit',
  defaultStatus: 'Past or open',
};

export function QuestionCards({ job, onChange }: CorrectionProps): ReactNode {
  return job.questions.map(({ name, message, options, answer }) => (
    <Card
      key={name}
      title={TITLES[name]}
      accessory={answer === null && <Badge label="Choose one" tone="amber" icon="help-circle" />}
    >
      <AppText>{message}</AppText>
      <Row role="radiogroup" aria-label={TITLES[name]} gap="sm" wrap>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === answer}
            onPress={() => onChange({ [name]: value })}
          />
        ))}
      </Row>
    </Card>
  ));
}
