import { useState, type ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Rect } from "react-native-svg";

import type { PlannedSegment } from "@/domain/session/plannedSegment";
import { getProfileBars } from "@/domain/workouts/profile";
import { radii, spacing } from "@/theme/metrics";
import type { ColorToken } from "@/theme/palettes";
import { useTheme } from "@/theme/useTheme";

interface WorkoutProfileProps {
  plan: readonly PlannedSegment[];
  height: number;
  /** During a session: the index in `plan` of the segment in progress. */
  currentIndex?: number;
  style?: StyleProp<ViewStyle>;
}

const MAX_GAP = spacing.xxs;
const MAX_RADIUS = radii.bar / 2;

function getBarColor(isWork: boolean, index: number, currentIndex?: number): ColorToken {
  if (index === currentIndex) return "accent";
  const isUpcoming = currentIndex !== undefined && index > currentIndex;
  return isWork && !isUpcoming ? "textMuted" : "controlBorder";
}

/** One bar for each segment of a plan. It is decorative: the text beside it has the same facts. */
export function WorkoutProfile({
  plan,
  height,
  currentIndex,
  style,
}: WorkoutProfileProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[{ height }, style]}
    >
      <Svg width="100%" height={height}>
        {getProfileBars(plan).map((bar, index) => {
          const gap = Math.min(MAX_GAP, (bar.width * width) / 4);
          const barWidth = bar.width * width - gap;
          const barHeight = bar.height * height;
          return (
            <Rect
              key={index}
              x={bar.start * width + gap / 2}
              y={height - barHeight}
              width={barWidth}
              height={barHeight}
              rx={Math.min(MAX_RADIUS, barWidth / 2, barHeight / 2)}
              fill={colors[getBarColor(bar.isWork, index, currentIndex)]}
            />
          );
        })}
      </Svg>
    </View>
  );
}
