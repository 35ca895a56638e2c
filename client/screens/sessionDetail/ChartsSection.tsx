import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { ChartKey, ChartLegend } from "@/components/charts/ChartKey";
import { Deferred } from "@/components/Deferred";
import { METRICS } from "@/domain/analysis/metrics";
import { listPauseSeconds, listRestRanges } from "@/domain/analysis/metricSeries";
import type { Session } from "@/domain/session/session";
import type { Timeline } from "@/domain/session/timeline";

import { MetricChartCard } from "./MetricChartCard";

/** The cards that can be on screen when it opens. */
const VISIBLE_CARD_COUNT = 2;

/** A chart of each metric. They share one cursor. */
export function ChartsSection(props: { session: Session; timeline: Timeline }): ReactElement {
  const { t } = useTranslation("analysis");
  const [cursorSeconds, setCursorSeconds] = useState<number | null>(null);
  const cursor = { x: cursorSeconds, onChange: setCursorSeconds };
  const pauseCount = listPauseSeconds(props.timeline).length;
  const restCount = listRestRanges(props.timeline).length;
  const cards = METRICS.map((metric) => (
    <MetricChartCard key={metric} metric={metric} cursor={cursor} {...props} />
  ));

  return (
    <>
      <ChartLegend>
        <AppText variant="caption" color="textMuted" style={styles.hint}>
          {t("charts.hint")}
        </AppText>
        {pauseCount > 0 && (
          <ChartKey
            symbol="marker"
            color="textMuted"
            label={t("charts.pauses", { count: pauseCount })}
          />
        )}
        {restCount > 0 && (
          <ChartKey
            symbol="band"
            color="controlBorder"
            label={t("charts.rests", { count: restCount })}
          />
        )}
      </ChartLegend>
      {cards.slice(0, VISIBLE_CARD_COUNT)}
      <Deferred>{cards.slice(VISIBLE_CARD_COUNT)}</Deferred>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { flexGrow: 1 },
});
