import type { Schemas } from '../../types/api';

export type ImportJob = Schemas['ImportJobResponse'];
export type ImportKind = ImportJob['kind'];
export type ImportStatus = ImportJob['status'];
export type ImportOptions = Schemas['ImportOptions'];

/** The props of a card that corrects how a job's file is read. */
export type CorrectionProps = { job: ImportJob; onChange(options: ImportOptions): void };
