import { Fragment, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { spacing } from "@/theme/metrics";
import type { ColorToken } from "@/theme/palettes";

import { AppText } from "./AppText";
import { Divider } from "./Divider";
import { FittedNumber } from "./FittedNumber";

export interface StatProps {
  value: string;
  label: string;
  color?: ColorToken;
  testID?: string;
}

/** One column of a `StatRow`: a number above its label. */
function Stat({ value, label, color, testID }: StatProps): ReactElement {
  return (
    <View accessible style={styles.stat}>
      <FittedNumber
        value={value}
        variant="numberMedium"
        color={color}
        align="center"
        testID={testID}
      />
      <AppText variant="unit" color="textMuted" align="center">
        {label}
      </AppText>
    </View>
  );
}

interface StatRowProps {
  stats: readonly StatProps[];
  style?: StyleProp<ViewStyle>;
}

/** Equal columns with dividers between them. It goes in a `Card` with `padded={false}`. */
export function StatRow({ stats, style }: StatRowProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {stats.map((stat, index) => (
        <Fragment key={stat.label}>
          {index > 0 && <Divider variant="vertical" />}
          <Stat {...stat} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingVertical: spacing.md },
  stat: { flex: 1, paddingHorizontal: spacing.sm },
});
