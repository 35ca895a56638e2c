import type { ReactElement } from "react";
import { View } from "react-native";

import { createStylesHook } from "@/theme/createStylesHook";
import { sizes, spacing } from "@/theme/metrics";

interface DividerProps {
  /** "inset" is horizontal and clear of a card's padding. */
  variant?: "horizontal" | "inset" | "vertical";
}

export function Divider({ variant = "horizontal" }: DividerProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.line, styles[variant]]} />;
}

const useStyles = createStylesHook((colors) => ({
  line: { alignSelf: "stretch", backgroundColor: colors.divider },
  horizontal: { height: sizes.border },
  inset: { height: sizes.border, marginHorizontal: spacing.lg },
  vertical: { width: sizes.border },
}));
