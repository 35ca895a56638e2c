import type { ReactElement } from "react";

import { useHasSubscription } from "@/hooks/useHasSubscription";

import { Paywall } from "./Paywall";

/** Wraps each Pro route. Without Pro the paywall replaces the screen, until a purchase. */
export function ProGuard({ children }: { children: ReactElement }): ReactElement {
  return useHasSubscription() ? children : <Paywall />;
}
