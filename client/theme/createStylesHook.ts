import { StyleSheet } from "react-native";

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./palettes";
import { useTheme } from "./useTheme";

/** Builds one style sheet per palette, and returns a hook that selects the current theme's. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(createStyles(DARK_PALETTE)),
    light: StyleSheet.create(createStyles(LIGHT_PALETTE)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
