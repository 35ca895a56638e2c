import { secondsInHour } from "date-fns/constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import type { IntervalResult } from "@/domain/workouts/intervalResults";
import { formatDuration, formatPreciseDuration, formatPrecisePace } from "@/format/durations";
import { formatInteger } from "@/format/numbers";
import { formatMeters, getMetersQuantity } from "@/format/quantities";
import { joinDetails } from "@/format/sessions";
import { spacing } from "@/theme/metrics";
import type { ColorToken } from "@/theme/palettes";

const COLUMNS = ["number", "time", "distance", "pace", "spm", "hr"] as const;
type Column = (typeof COLUMNS)[number];

// Relative widths, which hold "100", "3:59:59", "≈42,195" and "2:05.0" on a small phone.
const COLUMN_FLEX: Record<Column, number> = {
  number: 28,
  time: 64,
  distance: 64,
  pace: 66,
  spm: 37,
  hr: 37,
};

const COLUMN_COLORS: Partial<Record<Column, ColorToken>> = { spm: "strokeRate", hr: "heartRate" };

function getColumns(hasHeartRate: boolean): Column[] {
  return COLUMNS.filter((column) => hasHeartRate || column !== "hr");
}

function getCellStyle(column: Column): { flex: number; textAlign: "left" | "right" } {
  return { flex: COLUMN_FLEX[column], textAlign: column === "number" ? "left" : "right" };
}

export function IntervalHeaderRow({ hasHeartRate }: { hasHeartRate: boolean }): ReactElement {
  const { t } = useTranslation("workouts");
  return (
    <View aria-hidden style={[styles.row, styles.cells]}>
      {getColumns(hasHeartRate).map((column) => (
        <AppText key={column} variant="caption" color="textMuted" style={getCellStyle(column)}>
          {t(`table.columns.${column}`)}
        </AppText>
      ))}
    </View>
  );
}

interface IntervalRowProps {
  /** The first cell, and its name for screen readers. */
  heading: { text: string; label: string };
  values: Pick<IntervalResult, "seconds" | "distanceM" | "paceSeconds" | "spm" | "hr">;
  /** The line beneath the values. */
  details: string;
  hasHeartRate: boolean;
  isEstimated: boolean;
  isHighlighted?: boolean;
}

export function IntervalRow(props: IntervalRowProps): ReactElement {
  const { heading, values, details, hasHeartRate, isEstimated, isHighlighted = false } = props;
  const { t } = useTranslation("workouts");
  const cells: Record<Column, string> = {
    number: heading.text,
    time: (values.seconds < secondsInHour ? formatPreciseDuration : formatDuration)(values.seconds),
    distance: getMetersQuantity(values.distanceM, isEstimated).value,
    pace: formatPrecisePace(values.paceSeconds),
    spm: formatInteger(values.spm || null),
    hr: formatInteger(values.hr),
  };
  const label = joinDetails(
    heading.label,
    t("table.values", { ...cells, distance: formatMeters(values.distanceM, isEstimated) }),
    values.hr !== null && t("table.heartRate", cells),
    details,
  );

  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      <View style={styles.cells}>
        {getColumns(hasHeartRate).map((column) => (
          <AppText
            key={column}
            variant="numberTiny"
            color={COLUMN_COLORS[column] ?? (isHighlighted ? "accentText" : "textPrimary")}
            numberOfLines={1}
            style={getCellStyle(column)}
          >
            {cells[column]}
          </AppText>
        ))}
      </View>
      {details !== "" && (
        <AppText variant="caption" color="textMuted" align="right">
          {details}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  cells: { flexDirection: "row" },
});
