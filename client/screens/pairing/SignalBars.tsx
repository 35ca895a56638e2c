import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SIGNAL_LEVELS, type SignalLevel } from "@/domain/pairing/signalLevel";
import { radii, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

/** Decorative: the row's subtitle names the level. */
export function SignalBars({ level }: { level: SignalLevel }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bars}>
      {SIGNAL_LEVELS.map((barLevel) => (
        <View
          key={barLevel}
          style={[
            styles.bar,
            {
              height: spacing.xs * barLevel + spacing.xxs,
              backgroundColor: barLevel <= level ? colors.textPrimary : colors.divider,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", alignItems: "flex-end", gap: spacing.xxs },
  bar: { width: spacing.xs, borderRadius: radii.capsule },
});
