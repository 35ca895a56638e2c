import type { Session } from "../session/session";

/**
 * Caches the result of `compute` per array instance. The history store replaces its array on each
 * change, so every screen shares one computation and the same result object.
 */
export function memoizeBySessions<Result extends object>(
  compute: (sessions: readonly Session[]) => Result,
): (sessions: readonly Session[]) => Result {
  const cache = new WeakMap<readonly Session[], Result>();
  return (sessions) => {
    const result = cache.get(sessions) ?? compute(sessions);
    cache.set(sessions, result);
    return result;
  };
}
