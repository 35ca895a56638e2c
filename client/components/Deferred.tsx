import { useDeferredValue, type ReactNode } from "react";

/** Mounts `children` in a later, interruptible render. For content that starts below the screen. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
