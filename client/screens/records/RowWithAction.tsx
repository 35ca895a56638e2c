import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/metrics";

interface RowWithActionProps {
  /** A `ListRow` without a chevron. */
  children: ReactElement;
  /** An icon button. It is the row's sibling, since a screen reader skips a nested button. */
  action: ReactElement;
}

export function RowWithAction({ children, action }: RowWithActionProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.row}>{children}</View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xxs },
  // The button replaces the row's own padding, which aligns its value with those beside a chevron.
  row: { flex: 1, marginRight: -spacing.lg },
});
