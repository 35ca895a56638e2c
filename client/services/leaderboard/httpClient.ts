import type { z } from "zod";

import { RequestError } from "@/domain/leaderboard/requestError";
import type { Clock } from "@/services/clock/clock";
import { errorResponseSchema } from "@shared/apiError";

const TIMEOUT_MS = 8_000;

interface FetchInit {
  method: "GET" | "POST" | "PUT" | "DELETE";
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

/** The part of the standard `fetch` that the client uses. */
export type Fetch = (url: string, init: FetchInit) => Promise<Pick<Response, "status" | "json">>;

export interface HttpRequest<Body> {
  method: FetchInit["method"];
  path: string;
  body?: object;
  /** Validates the response. The body of a 204 response is undefined. */
  schema: z.ZodType<Body>;
}

/** Rejects with a `RequestError`. */
export type HttpClient = <Body>(token: string, request: HttpRequest<Body>) => Promise<Body>;

export function createHttpClient(baseUrl: string, fetch: Fetch, clock: Clock): HttpClient {
  async function fetchJson(
    url: string,
    init: Omit<FetchInit, "signal">,
  ): Promise<{ status: number; json: unknown }> {
    const controller = new AbortController();
    const cancelTimeout = clock.scheduleTimeout(() => controller.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(url, { ...init, signal: controller.signal });
      // A proxy or a captive portal can answer with HTML.
      const json = response.status === 204 ? undefined : await response.json().catch(() => null);
      return { status: response.status, json };
    } catch {
      throw new RequestError("unreachable");
    } finally {
      cancelTimeout();
    }
  }

  return async (token, { method, path, body, schema }) => {
    const { status, json } = await fetchJson(baseUrl.replace(/\/+$/, "") + path, {
      method,
      headers: {
        Authorization: `Bearer ${token}`,
        ...(body && { "Content-Type": "application/json" }),
      },
      body: body && JSON.stringify(body),
    });
    if (status >= 300) {
      const code = errorResponseSchema.safeParse(json).data?.error.code;
      throw new RequestError(code ?? "invalid_response", status);
    }
    const result = schema.safeParse(json);
    if (!result.success) throw new RequestError("invalid_response", status);
    return result.data;
  };
}
