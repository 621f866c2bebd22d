import { isAxiosError } from 'axios';

import type { Schemas } from './types';

/** A server error code, or `unreachable` if no response arrived. */
export type ErrorCode = Schemas['ErrorCodeEnum'] | 'unreachable';

export function getErrorCode(error: unknown): ErrorCode {
  if (!isAxiosError<Partial<Schemas['ApiError']> | undefined>(error)) {
    return 'server_error';
  }
  // A response without a code comes from a proxy in front of the server.
  return error.response?.data?.code ?? 'unreachable';
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return ['unreachable', 'service_unavailable', 'server_error'].includes(
    getErrorCode(error),
  );
}
