import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { FittedNumber } from "@/components/FittedNumber";
import { useFormatters } from "@/format/useFormatters";
import { useTodayDistance } from "@/hooks/useTodayDistance";
import { spacing } from "@/theme/metrics";

/** A component of its own, so that a running session renders only this number. */
export function TodayDistance(): ReactElement {
  const { getTotalQuantity } = useFormatters();
  return (
    <FittedNumber
      {...getTotalQuantity(useTodayDistance())}
      variant="numberXLarge"
      style={styles.distance}
      testID="today-distance"
    />
  );
}

const styles = StyleSheet.create({
  distance: { marginTop: -spacing.xs, marginBottom: spacing.sm },
});
