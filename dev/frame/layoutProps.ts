import type { ReactNode } from "react";

export interface LayoutProps {
  app: ReactNode;
  panel: ReactNode;
}
