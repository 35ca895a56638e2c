import { useState, type ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";

import { formatDuration, formatPace } from "@/format/durations";
import { formatInteger } from "@/format/numbers";
import { getMetersQuantity } from "@/format/quantities";

import {
  type SessionPageProps,
  WatchButton,
  WatchMetric,
  WatchPage,
  WatchText,
} from "./watchParts";

function getNotice({ screen, stats }: SessionPageProps): string {
  if (stats.state === "paused") return "Paused";
  if (stats.state === "autoPaused") return "Auto-paused";
  if (!screen.isPhoneConnected) return "Phone not connected";
  return screen.isCalibrating ? "Ski at your usual effort" : "";
}

function MetricsPage({ screen, stats }: SessionPageProps): ReactElement {
  const distance = getMetersQuantity(Math.floor(stats.distanceM), screen.isEstimated);
  return (
    <WatchPage>
      <WatchMetric {...distance} size={36} color="accentText" />
      <WatchMetric value={formatPace(stats.paceSeconds)} unit="/500 m" size={30} />
      <WatchMetric value={formatInteger(stats.hr)} unit="bpm" size={30} color="heartRate" />
      <WatchMetric value={formatInteger(stats.spm)} unit="spm" size={30} color="strokeRate" />
    </WatchPage>
  );
}

function ControlsPage({ watch, stats }: SessionPageProps): ReactElement {
  const isPaused = stats.state === "paused";
  return (
    <WatchPage isCentered>
      <WatchText font="number" size={26} color="textPrimary">
        {formatDuration(stats.movingSeconds)}
      </WatchText>
      <WatchButton
        label={isPaused ? "Resume" : "Pause"}
        icon={isPaused ? "play" : "pause"}
        fill="textPrimary"
        onPress={() => watch.pressCommand(isPaused ? "resume" : "pause")}
      />
      <WatchButton label="Stop" icon="square" onPress={() => watch.pressCommand("stop")} />
    </WatchPage>
  );
}

/** A press on the page indicator replaces the watch's swipe. */
export function LivePages(props: SessionPageProps): ReactElement {
  const [isShowingControls, setIsShowingControls] = useState(false);
  return (
    <>
      {isShowingControls ? <ControlsPage {...props} /> : <MetricsPage {...props} />}
      <Pressable
        role="button"
        aria-label="Swipe on the watch"
        onPress={() => setIsShowingControls(!isShowingControls)}
        style={styles.indicator}
      >
        <WatchText font="strong" size={12} color="personalBest">
          {getNotice(props)}
        </WatchText>
        <WatchText size={11} color="textPrimary">
          {isShowingControls ? "● ○" : "○ ●"}
        </WatchText>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  indicator: {
    height: 48,
    marginBottom: -8,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 4,
  },
});
