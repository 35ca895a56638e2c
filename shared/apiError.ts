import { z } from "zod";

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_token: 401,
  route_not_found: 404,
  challenge_not_found: 404,
  challenge_taken: 409,
  own_challenge: 409,
  too_many_challenges: 409,
  challenge_ended: 410,
  body_too_large: 413,
  implausible_score: 422,
  future_score: 422,
  nickname_too_short: 422,
  nickname_too_long: 422,
  nickname_invalid_characters: 422,
  nickname_offensive: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** The body of every error response. `message` is for developers; the app translates `code`. */
export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ApiErrorCode[]),
    message: z.string(),
  }),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
