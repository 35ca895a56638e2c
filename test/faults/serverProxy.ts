import type { Fetch } from "@/services/leaderboard/httpClient";
import { submitScoresRequestSchema, type SubmitScoresRequest } from "@shared/scores";

import { createLeaderboardServer } from "../server/leaderboardServer";

/** Holds each request until `deliverRequests`, so that real I/O cannot reorder a sequence. */
export interface ServerProxy {
  fetch: Fetch;
  /** The accepted submissions that the server still holds, by session ID. */
  readonly submissions: ReadonlyMap<string, SubmitScoresRequest>;
  deliverRequests(): Promise<void>;
}

export function createServerProxy(): ServerProxy {
  const fetchFromServer = createLeaderboardServer().createPhone().server.fetch;
  const submissions = new Map<string, SubmitScoresRequest>();
  const pendingRequests: (() => Promise<void>)[] = [];

  function recordRequest(...[url, { method, body = "" }]: Parameters<Fetch>): void {
    const [, resource, sessionId = ""] = new URL(url).pathname.split("/");
    if (method === "POST" && resource === "scores") {
      const submission = submitScoresRequestSchema.parse(JSON.parse(body));
      submissions.set(submission.sessionId, submission);
    }
    if (method === "DELETE" && resource === "scores") submissions.delete(sessionId);
    if (method === "DELETE" && resource === "device") submissions.clear();
  }

  return {
    submissions,
    fetch: (url, init) =>
      new Promise((resolve) => {
        pendingRequests.push(async () => {
          const response = await fetchFromServer(url, init);
          if (response.status < 300) recordRequest(url, init);
          resolve(response);
        });
      }),
    async deliverRequests() {
      for (const sendRequest of pendingRequests.splice(0)) await sendRequest();
    },
  };
}
