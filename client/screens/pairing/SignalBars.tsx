import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

const SIGNAL_LEVELS = [1, 2, 3, 4] as const;
type SignalLevel = (typeof SIGNAL_LEVELS)[number];

export function getSignalLevel(rssiDbm: number): SignalLevel {
  if (rssiDbm >= -60) return 4;
  if (rssiDbm >= -70) return 3;
  return rssiDbm >= -80 ? 2 : 1;
}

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
