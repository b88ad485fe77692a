import dayjs from 'dayjs';

/** Builds a name such as "work-orders-2027-01-09.xlsx". */
export function buildExportFileName(subject: string, extension: string): string {
  return `${subject.replaceAll(' ', '-')}-${dayjs().format('YYYY-MM-DD')}.${extension}`;
}
