import Feather from "@expo/vector-icons/Feather";
import type { FontSource } from "expo-font";

import { fontFamilies } from "./typography";

/** The argument of `useFonts`. */
export const FONT_SOURCES: Record<string, FontSource> = {
  [fontFamilies.display]: require("../../assets/fonts/Oswald-SemiBold.ttf"),
  [fontFamilies.regular]: require("../../assets/fonts/Archivo-Regular.ttf"),
  [fontFamilies.strong]: require("../../assets/fonts/Archivo-SemiBold.ttf"),
  [fontFamilies.number]: require("../../assets/fonts/IBMPlexMono-Medium.ttf"),
  ...Feather.font,
};
