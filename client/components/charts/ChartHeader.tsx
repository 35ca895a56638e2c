import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Quantity } from "@/format/quantities";
import { spacing } from "@/theme/metrics";
import type { ColorToken } from "@/theme/palettes";

import { AppText } from "../AppText";
import { ValueWithUnit } from "../ValueWithUnit";

interface ChartHeaderProps {
  title: string;
  /** What `quantity` refers to, such as "Average" or the cursor's position. */
  caption: string;
  quantity: Quantity;
  color?: ColorToken;
}

/** Keeps its height for every value, so that the chart stays under the finger. */
export function ChartHeader({ title, caption, quantity, color }: ChartHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="bodyStrong" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.caption}>
        {caption}
      </AppText>
      <ValueWithUnit {...quantity} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  title: { flexShrink: 1 },
  caption: { flex: 1 },
});
