import type { ReactElement, ReactNode } from "react";
import { useColorScheme } from "react-native";

import { THEMES, ThemeContext } from "./useTheme";

interface ThemeProviderProps {
  preference: "system" | "light" | "dark";
  children: ReactNode;
}

/** A nested provider overrides the theme of its subtree. */
export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  const scheme = preference === "system" ? systemScheme : preference;
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}
