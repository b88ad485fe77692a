import type { Schemas } from '../../types/api';

export type Meter = Schemas['MeterRecord'];
export type MeterReading = Schemas['MeterReadingRecord'];
