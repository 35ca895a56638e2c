import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLiveValue } from "@/hooks/useLiveValue";
import { LiveSessionFrame } from "@/screens/liveSession/LiveSessionFrame";
import type { Feedback } from "@/screens/liveSession/useFeedback";

import { IntervalBody } from "./IntervalBody";

/** Live Session for intervals that are programmed on a PM5, which does not report their count. */
export function LiveMonitorIntervals(): ReactElement {
  const { t } = useTranslation("workouts");
  const number = useLiveValue(({ segment }) => segment.intervalNumber) ?? 1;
  const isRest = useLiveValue(({ segment }) => segment.kind) === "rest";
  const restFeedback: Feedback = {
    text: t("live.monitorRest"),
    icon: "wind",
    color: "accentText",
    isUrgent: false,
  };
  return (
    <LiveSessionFrame
      runningLabel={t(isRest ? "live.monitorRestStatus" : "table.interval", { number })}
      runningFeedback={isRest ? restFeedback : undefined}
    >
      <IntervalBody />
    </LiveSessionFrame>
  );
}
