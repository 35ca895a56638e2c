import { useTranslation } from "react-i18next";

import type { StatusTone } from "@/components/StatusPill";
import type { SessionSource } from "@/domain/session/session";
import { joinDetails } from "@/format/sessions";

import { useAppStore } from "./useAppStore";

export interface InputSource {
  /** The source that Start would record from, or null without one. */
  kind: SessionSource | null;
  label: string;
  tone: StatusTone;
  /** The device and its link status, or how to get a source. */
  description: string;
}

const LINK_TONES = {
  connected: "success",
  connecting: "warning",
  reconnecting: "warning",
  disconnected: "neutral",
} satisfies Record<string, StatusTone>;

export function useInputSource(): InputSource {
  const { t } = useTranslation(["home", "common", "monitor", "watch"]);
  const monitorName = useAppStore("monitor", (state) => state.pairedDevice?.name);
  const linkStatus = useAppStore("monitor", (state) => state.linkStatus);
  const hasWatch = useAppStore("watch", (state) => state.isAvailable);
  const isWatchReachable = useAppStore("watch", (state) => state.isReachable);

  // On watchOS an idle watch is unreachable until Start opens its app.
  if (monitorName === undefined && hasWatch) {
    return {
      kind: "watch",
      label: t("common:sources.watch"),
      tone: isWatchReachable ? "success" : "neutral",
      description: t(`watch:source.${isWatchReachable ? "reachable" : "unreachable"}`),
    };
  }
  if (monitorName === undefined) {
    return { kind: null, label: t("source.none"), tone: "neutral", description: t("source.hint") };
  }
  return {
    kind: "monitor",
    label: t("common:sources.monitor"),
    tone: LINK_TONES[linkStatus],
    description: joinDetails(monitorName, t(`monitor:linkStatus.${linkStatus}`)),
  };
}
