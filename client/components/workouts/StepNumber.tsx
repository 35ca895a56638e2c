import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { createStylesHook } from "@/theme/createStylesHook";
import { radii, sizes } from "@/theme/metrics";

/** The tile at the start of a step's row. */
export function StepNumber({ number }: { number: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <AppText variant="numberTiny">{number}</AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    width: sizes.pill,
    height: sizes.pill,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.capsule,
    backgroundColor: colors.controlFill,
  },
}));
