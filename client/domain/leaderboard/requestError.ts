import type { ApiErrorCode } from "@shared/apiError";
import type { NicknameErrorCode } from "@shared/nickname";

/** "unreachable" includes a timeout. "invalid_response" is one that violates the contract. */
export type RequestErrorCode = ApiErrorCode | "unreachable" | "invalid_response";

const RETRYABLE_CLIENT_STATUSES = [408, 429];

export class RequestError extends Error {
  readonly code: RequestErrorCode;
  /** The HTTP status, or null without a response. */
  readonly status: number | null;

  constructor(code: RequestErrorCode, status: number | null = null) {
    super(`The leaderboard request failed with code ${code} and status ${status}`);
    this.code = code;
    this.status = status;
  }
}

export function getErrorCode(error: unknown): RequestErrorCode | null {
  return error instanceof RequestError ? error.code : null;
}

/** Whether the server refused the request itself, so that a retry would fail too. */
export function isRefusal(error: unknown): boolean {
  if (!(error instanceof RequestError) || error.status === null) return false;
  const { status } = error;
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

export function getNicknameErrorCode(error: unknown): NicknameErrorCode | null {
  const code = getErrorCode(error);
  return code?.startsWith("nickname_") ? (code as NicknameErrorCode) : null;
}
