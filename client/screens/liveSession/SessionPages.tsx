import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLiveValue } from "@/hooks/useLiveValue";
import { TechniquePage } from "@/screens/technique/TechniquePage";

import { Pager } from "./Pager";

/** Adds the technique page after `children`, except in a watch session, which measures no force. */
export function SessionPages({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation("technique");
  const isWatchSession = useLiveValue((_live, options) => options.source === "watch");
  if (isWatchSession) return children;
  return (
    <Pager
      pages={[
        { label: t("pages.numbers"), content: children },
        { label: t("pages.technique"), content: <TechniquePage /> },
      ]}
    />
  );
}
