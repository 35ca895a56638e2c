import type { ApiErrorCode } from "@shared/apiError";

/** A refusal that the error handler sends to the caller, with the HTTP status of its `code`. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
