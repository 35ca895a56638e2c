import { useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/** Whether a scroll view has left its top, and the `onScroll` handler that tracks it. */
export function useIsScrolled(): [boolean, ScrollHandler] {
  const [isScrolled, setIsScrolled] = useState(false);
  return [isScrolled, (event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)];
}
