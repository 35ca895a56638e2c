import type { ReactElement } from "react";

import { useAppStore } from "@/hooks/useAppStore";

import { Banner } from "../Banner";
import { useHealthStatus } from "./useHealthStatus";

interface HealthBannerProps {
  /** Also appears for an athlete who has not been asked for access, or skipped the question. */
  offersConnection?: boolean;
}

/** Says why sessions do not reach the health store. A dismissal lasts until the access changes. */
export function HealthBanner({ offersConnection = false }: HealthBannerProps): ReactElement | null {
  const { kind, title, message, action } = useHealthStatus();
  const isHidden = useAppStore(
    "health",
    ({ access, dismissedAccess }) => access === null || access === dismissedAccess,
  );
  const dismissBanner = useAppStore("health", (state) => state.dismissBanner);
  const content = { title, message, action };

  if (kind === "syncFailed") return <Banner tone="warning" {...content} />;
  if (isHidden || kind === "granted" || (kind === "undetermined" && !offersConnection)) return null;
  return <Banner tone="info" icon="heart" {...content} onDismiss={() => void dismissBanner()} />;
}
