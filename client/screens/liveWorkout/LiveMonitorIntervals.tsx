import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLiveValue } from "@/hooks/useLiveValue";
import { LiveSessionFrame } from "@/screens/liveSession/LiveSessionFrame";

import { IntervalBody } from "./IntervalBody";

/** Live Session for intervals that are programmed on a PM5, which does not report their count. */
export function LiveMonitorIntervals(): ReactElement {
  const { t } = useTranslation("workouts");
  const number = useLiveValue(({ segment }) => segment.intervalNumber) ?? 1;
  const isRest = useLiveValue(({ segment }) => segment.kind) === "rest";
  return (
    <LiveSessionFrame
      runningLabel={t(isRest ? "live.monitorRestStatus" : "live.monitorInterval", { number })}
    >
      <IntervalBody />
    </LiveSessionFrame>
  );
}
