import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** Returns a view's height, which is Infinity before its first layout, and its `onLayout`. */
export function useMeasuredHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(Infinity);
  return [height, (event) => setHeight(event.nativeEvent.layout.height)];
}
