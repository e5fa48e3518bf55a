import type { ApiErrorCode } from '../src/sharing/models/apiContract';

/** An expected failure. The client receives its `errorCode` and `message`. */
export class ApiError extends Error {
  constructor(
    readonly errorCode: ApiErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
