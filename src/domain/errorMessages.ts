import type { ErrorBody } from '../types/api';
import { accountErrorMessages } from './accounts/errorMessages';
import { assetErrorMessages } from './assets/errorMessages';
import { importErrorMessages } from './imports/errorMessages';
import { inspectionErrorMessages } from './inspections/errorMessages';
import { inventoryErrorMessages } from './inventory/errorMessages';
import { scheduleErrorMessages } from './schedules/errorMessages';
import { workOrderErrorMessages } from './workOrders/errorMessages';

export const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Try again.';

const MESSAGES_BY_CODE: Record<string, string> = {
  network_error: 'No connection',
  server_error: 'The server had a problem. Try again in a moment.',
  service_unavailable: 'The server is busy. Try again in a moment.',
  unauthorized: 'Sign in again to continue',
  forbidden: 'Your role does not allow this',
  not_found: 'It was deleted, or moved to a site you cannot see',
  validation_error: 'Some of the details were not accepted',
  rate_limited: 'Too many attempts. Wait a few minutes, then try again.',
  payload_too_large: 'This is too large to send',
  dependency_rejected: 'It needs an earlier change that was not accepted',
  edit_limit_reached: 'Daily edit limit reached',
  ...accountErrorMessages,
  ...workOrderErrorMessages,
  ...assetErrorMessages,
  ...inventoryErrorMessages,
  ...inspectionErrorMessages,
  ...scheduleErrorMessages,
  ...importErrorMessages,
};

export function getErrorMessage({ code }: Pick<ErrorBody, 'code'>): string {
  return MESSAGES_BY_CODE[code] ?? UNKNOWN_ERROR_MESSAGE;
}
