import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { spacing } from "@/theme/metrics";
import type { ColorToken } from "@/theme/palettes";

interface TableCell {
  value: string;
  color?: ColorToken;
  /** A second line beneath the value. */
  detail?: { text: string; color: ColorToken };
}

interface TableRowProps {
  leading: ReactNode;
  cells: readonly TableCell[];
  /** The whole row in words, since a screen reader does not connect it with the header. */
  label: string;
}

export function TableHeader({ titles }: { titles: readonly string[] }): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.cell} />
      {titles.map((title) => (
        <AppText
          key={title}
          variant="captionStrong"
          color="textMuted"
          align="right"
          style={styles.cell}
        >
          {title}
        </AppText>
      ))}
    </View>
  );
}

export function TableRow({ leading, cells, label }: TableRowProps): ReactElement {
  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      <View style={styles.cell}>{leading}</View>
      {cells.map(({ value, color, detail }, index) => (
        <View key={index} style={styles.cell}>
          <AppText variant="numberTiny" color={color} align="right">
            {value}
          </AppText>
          {detail && (
            <AppText variant="captionStrong" color={detail.color} align="right">
              {detail.text}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - spacing.xxs,
  },
  cell: { flex: 1 },
});
