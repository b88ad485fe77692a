import type { ImportJob, ImportOptions } from './types';

export function findMappedField(job: ImportJob, header: string): string | undefined {
  return Object.keys(job.columnMapping).find((field) => job.columnMapping[field] === header);
}

/** Builds the options that read the column `header` as `field`, or ignore it if `field` is undefined. */
export function buildColumnOptions(job: ImportJob, header: string, field: string | undefined): ImportOptions {
  // Stating every field stops the server from suggesting a freed column for another one.
  const entries = job.fields.map(({ name }): [string, string | null] => {
    const currentHeader = job.columnMapping[name] ?? null;
    if (name === field) return [name, header];
    return [name, currentHeader === header ? null : currentHeader];
  });
  return { columnMapping: Object.fromEntries(entries) };
}

/** Shows `options` in `job` while the server checks the file with them. */
export function predictCorrection(job: ImportJob, options: ImportOptions): ImportJob {
  const mappingEntries = Object.entries({ ...job.columnMapping, ...options.columnMapping });
  return {
    ...job,
    status: 'validating',
    progress: 0,
    sheetName: options.sheetName ?? job.sheetName,
    columns: options.sheetName ? [] : job.columns,
    createMissingAssets: options.createMissingAssets ?? job.createMissingAssets,
    columnMapping: Object.fromEntries(
      mappingEntries.filter((entry): entry is [string, string] => entry[1] !== null),
    ),
    questions: job.questions.map((question) => ({
      ...question,
      answer: options[question.name] ?? question.answer,
    })),
    valueGroups: job.valueGroups.map((group) => ({
      ...group,
      values: group.values.map((value) => ({
        ...value,
        option: options.valueMapping?.[group.field]?.[value.text] ?? value.option,
      })),
    })),
  };
}

export function listIgnoredHeaders(job: ImportJob): string[] {
  return job.columns
    .filter(({ header, example }) => example !== '' && !findMappedField(job, header))
    .map(({ header }) => header);
}
