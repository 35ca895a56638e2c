import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { durationsMs, spacing } from "@/theme/metrics";

import { PageDots } from "./PageDots";

interface PagerProps {
  pages: { label: string; content: ReactNode }[];
}

interface PageProps {
  index: number;
  isCurrent: boolean;
  /** The scroll position, in pages. */
  position: SharedValue<number>;
  pageStride: number;
  children: ReactNode;
}

const SWIPE_ACTIVATION_DISTANCE = 16;
/** A swipe ends on the page that its final velocity reaches within this time. */
const PROJECTION_SECONDS = 0.2;

function Page({ index, isCurrent, position, pageStride, children }: PageProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * pageStride }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

/** Pages that change by a swipe or by their dots. At rest only the current page is mounted. */
export function Pager({ pages }: PagerProps): ReactElement {
  const [currentIndex, setCurrentIndex] = useState(0);
  const [isMoving, setIsMoving] = useState(false);
  const [width, setWidth] = useState(0);
  const position = useSharedValue(0);
  const pageStride = width + 2 * spacing.lg;
  const lastIndex = pages.length - 1;

  function showPage(index: number): void {
    setCurrentIndex(index);
    setIsMoving(true);
    position.set(
      withTiming(index, { duration: durationsMs.medium }, (isFinished) => {
        if (isFinished) scheduleOnRN(setIsMoving, false);
      }),
    );
  }

  const swipe = Gesture.Pan()
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsMoving, true))
    .onChange(({ changeX }) => {
      position.set(clamp(position.get() - changeX / pageStride, 0, lastIndex));
    })
    .onEnd(({ velocityX }) => {
      const endPosition = position.get() - (velocityX * PROJECTION_SECONDS) / pageStride;
      scheduleOnRN(showPage, Math.round(clamp(endPosition, 0, lastIndex)));
    });

  return (
    <>
      <GestureDetector gesture={swipe}>
        <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.pages}>
          {pages.map(({ label, content }, index) => {
            const isCurrent = index === currentIndex;
            return (
              (isCurrent || isMoving) && (
                <Page
                  key={label}
                  index={index}
                  isCurrent={isCurrent}
                  position={position}
                  pageStride={pageStride}
                >
                  {content}
                </Page>
              )
            );
          })}
        </View>
      </GestureDetector>
      <PageDots
        labels={pages.map(({ label }) => label)}
        currentIndex={currentIndex}
        onSelect={showPage}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
  page: { ...StyleSheet.absoluteFill, gap: spacing.sm },
});
