import type { ErrorBody } from '../types/api';

export const NETWORK_ERROR_CODE = 'network_error';
export const DEACTIVATED_ERROR_CODE = 'member_deactivated';

/** A failed request. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor(
    readonly body: ErrorBody,
    readonly status: number | null,
  ) {
    super(body.message);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.body.code === code;
}
