import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/metrics";

import { AppText } from "./AppText";

interface SectionLabelProps {
  label: string;
  trailing?: ReactNode;
}

/** The heading above a card. Its margins assume the gap between the children of a `Screen`. */
export function SectionLabel({ label, trailing }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
  },
  label: { flex: 1 },
});
