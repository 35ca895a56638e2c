import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { z } from "zod";

import { HTTP_STATUS_BY_ERROR_CODE, type ErrorResponse } from "@shared/apiError";

import { ApiError } from "../apiError";
import { describeError, isTransientDatabaseError } from "../db/errors";

const UNAVAILABLE_RETRY_SECONDS = 5;

/** Express and its body parser report a malformed request through `status`. */
const expressClientErrorSchema = z.object({ status: z.int().min(400).max(499) });

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof z.ZodError) return new ApiError("invalid_request", z.prettifyError(error));

  const status = expressClientErrorSchema.safeParse(error).data?.status;
  if (status === 413) return new ApiError("body_too_large", "The body exceeds the size limit.");
  if (status) return new ApiError("invalid_request", "The URL or the JSON body is malformed.");

  return isTransientDatabaseError(error)
    ? new ApiError("service_unavailable", "The database is unavailable.")
    : new ApiError("internal_error", "The request failed on the server.");
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error, _request, response, _next) => {
    const { code, message } = convertToApiError(error);
    const status = HTTP_STATUS_BY_ERROR_CODE[code];
    if (status >= 500) logger.error({ error: describeError(error) }, message);
    if (status === 503) response.set("Retry-After", String(UNAVAILABLE_RETRY_SECONDS));
    response.status(status).json({ error: { code, message } } satisfies ErrorResponse);
  };
}
