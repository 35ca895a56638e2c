import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";

type ScreenAnimation = NativeStackNavigationOptions["animation"];

/** Native stack transitions ignore Reduce Motion, so they are replaced by a fade. */
export function useScreenAnimations(): { push: ScreenAnimation; modal: ScreenAnimation } {
  return useReducedMotion()
    ? { push: "fade", modal: "fade" }
    : { push: "default", modal: "slide_from_bottom" };
}
