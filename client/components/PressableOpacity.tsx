import { useRef, useState, type ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

interface PressableOpacityProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it dims while pressed, and its role defaults to "button". */
export function PressableOpacity({
  style,
  onPress,
  ...props
}: PressableOpacityProps): ReactElement {
  const [renderedPressCount, setRenderedPressCount] = useState(0);
  const pressCount = useRef(0);

  // A busy JavaScript thread delivers both presses of a double tap before the render in which the
  // first disables or removes the control.
  function handlePress(event: GestureResponderEvent): void {
    if (pressCount.current !== renderedPressCount) return;
    setRenderedPressCount(++pressCount.current);
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={handlePress}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
