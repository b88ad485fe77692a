import { ApiError } from './apiError';
import { getErrorMessage, UNKNOWN_ERROR_MESSAGE } from '../domain/errorMessages';
import { StorageWriteError } from './storage/keyValueStorage';

/** An error whose message is already in the user's words. */
export class UserFacingError extends Error {}

/** Describes any thrown value in the user's words, and logs those that indicate a defect. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return getErrorMessage(error.body);
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof StorageWriteError)
    return 'Not saved: this device’s storage is full. Free some space and try again.';
  console.error(error);
  return UNKNOWN_ERROR_MESSAGE;
}
