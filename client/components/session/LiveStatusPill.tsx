import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/Icon";
import { StatusPill, type StatusTone } from "@/components/StatusPill";
import type { LiveStatus } from "@/domain/coaching/liveStatus";
import { useLiveStatus } from "@/hooks/useLiveValue";

const STATUS_STYLES: Record<LiveStatus, { tone: StatusTone; icon?: IconName }> = {
  awaitingStroke: { tone: "neutral" },
  running: { tone: "success" },
  autoPaused: { tone: "warning", icon: "pause" },
  paused: { tone: "warning", icon: "pause" },
  recovered: { tone: "warning", icon: "pause" },
  monitorReconnecting: { tone: "warning", icon: "refresh-cw" },
  monitorTimedOut: { tone: "danger", icon: "alert-circle" },
  watchDisconnected: { tone: "warning", icon: "watch" },
};

/** `runningLabel` replaces "Running", for example with the name of a race. */
export function LiveStatusPill({ runningLabel }: { runningLabel?: string }): ReactElement | null {
  const { t } = useTranslation("live");
  const status = useLiveStatus();
  if (status === null) return null;
  const label = status === "running" && runningLabel ? runningLabel : t(`status.${status}`);
  return <StatusPill label={label} {...STATUS_STYLES[status]} />;
}
