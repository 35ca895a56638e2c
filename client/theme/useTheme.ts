import { createContext, useContext } from "react";

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./palettes";

interface Theme {
  scheme: "light" | "dark";
  colors: Palette;
}

export const THEMES: Record<Theme["scheme"], Theme> = {
  dark: { scheme: "dark", colors: DARK_PALETTE },
  light: { scheme: "light", colors: LIGHT_PALETTE },
};

export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
