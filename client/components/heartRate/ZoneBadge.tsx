import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import type { HeartRateZone } from "@/domain/heartRate/zones";
import { radii, sizes } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

/** The number of a zone on its colour. */
export function ZoneBadge({ zone }: { zone: HeartRateZone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`zone${zone}`] }]}>
      <AppText variant="numberTiny" color="textInverse">
        {zone}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.pill,
    height: sizes.pill,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.bar,
  },
});
