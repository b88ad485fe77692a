import type { ReactNode } from 'react';

import { ColumnsCard } from './ColumnsCard';
import { ProgressCard } from './ProgressCard';
import { QuestionCards } from './QuestionCards';
import { ValueCards } from './ValueCards';
import type { CorrectionProps } from '../../domain/imports/types';
import { Card } from '../ui/Card';
import { SelectField } from '../ui/fields/SelectField';
import { SwitchField } from '../ui/fields/SwitchField';
import { Notice } from '../ui/Notice';

export function CorrectionsStep({ job, onChange }: CorrectionProps): ReactNode {
  const hasColumns = job.columns.length > 0;
  const isMessageQuestion = job.questions.some(({ message }) => message === job.message);
  return (
    <>
      {job.message && !isMessageQuestion && <Notice tone="amber" icon="help-circle" message={job.message} />}
      {job.sheetNames.length > 1 && (
        <SelectField
          label="Sheet"
          options={job.sheetNames.map((name) => ({ value: name, label: name }))}
          value={job.sheetName}
          onChange={(sheetName) => onChange({ sheetName })}
        />
      )}
      {!hasColumns && job.status === 'validating' && (
        <ProgressCard
          title="Reading your file"
          message="Nothing is saved until you confirm."
          fraction={job.progress}
        />
      )}
      {hasColumns && (
        <>
          <QuestionCards job={job} onChange={onChange} />
          <ColumnsCard job={job} onChange={onChange} />
          <ValueCards job={job} onChange={onChange} />
        </>
      )}
      {hasColumns && job.kind === 'work_orders' && (
        <Card>
          <SwitchField
            label="Add the assets that this file names"
            hint="When off, a row with an unknown asset is left out"
            value={job.createMissingAssets}
            onChange={(createMissingAssets) => onChange({ createMissingAssets })}
          />
        </Card>
      )}
    </>
  );
}
