import type { Fetch } from "@/services/leaderboard/httpClient";
import type { Network } from "@/services/network/network";

/** The phone's route to a leaderboard server. Until `setFetch`, every request fails. */
export interface FakeServerLink {
  /** Each attempted request as "METHOD /path", also in airplane mode. */
  readonly requests: string[];
  fetch: Fetch;
  setFetch(fetch: Fetch): void;
  getBaseUrl(): string | undefined;
  /** Applies from the next launch. Undefined simulates a build without a server address. */
  setBaseUrl(baseUrl: string | undefined): void;
}

async function rejectRequest(): Promise<never> {
  throw new TypeError("Network request failed");
}

export function createFakeServerLink(network: Network): FakeServerLink {
  const requests: string[] = [];
  let baseUrl: string | undefined = "https://leaderboard.invalid";
  let fetchFromServer: Fetch = rejectRequest;
  return {
    requests,
    fetch(url, init) {
      requests.push(`${init.method} ${url.slice(baseUrl?.length)}`);
      return network.isOnline() ? fetchFromServer(url, init) : rejectRequest();
    },
    setFetch(fetch) {
      fetchFromServer = fetch;
    },
    getBaseUrl: () => baseUrl,
    setBaseUrl(url) {
      baseUrl = url;
    },
  };
}
