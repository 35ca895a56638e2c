/** Read from the query string of the URL that opened the dev entry. */
export interface LaunchOptions {
  /** `scenario=a,b`: applied in order to an empty phone. */
  scenarioNames: string[];
  /** `speed=10`: simulated seconds per real second. */
  speed: number;
  /** `now=2027-01-14T07:00Z`: the phone's initial time. */
  epochMs: number;
  /** `panel=off` hides the frame and the control panel. */
  hasPanel: boolean;
}

export function parseLaunchOptions(url: string | null): LaunchOptions {
  const query = url === null ? new URLSearchParams() : new URL(url).searchParams;
  const now = query.get("now");
  return {
    scenarioNames: query.get("scenario")?.split(",") ?? [],
    speed: Number(query.get("speed") ?? 1),
    epochMs: now === null ? Date.now() : Date.parse(now),
    hasPanel: query.get("panel") !== "off",
  };
}
