import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getMetersQuantity } from "@/format/quantities";

import { WatchButton, WatchMetric, WatchPage, type WatchPageProps, WatchText } from "./watchParts";

export function StartPage({ watch, screen }: WatchPageProps): ReactElement {
  return (
    <WatchPage isCentered>
      <WatchText font="display" size={17} color="textPrimary">
        <WatchText font="display" size={17} color="accent">
          {"//  "}
        </WatchText>
        STAKA
      </WatchText>
      <View style={styles.today}>
        <WatchText font="strong" size={12}>
          TODAY
        </WatchText>
        <WatchMetric {...getMetersQuantity(screen.todayDistanceM)} size={36} />
        {screen.pendingCount > 0 && (
          <WatchText color="personalBest">{screen.pendingCount} waiting for phone</WatchText>
        )}
      </View>
      <WatchButton
        label={screen.kind === "starting" ? "Starting…" : "Start"}
        icon="play"
        fill="accent"
        onPress={watch.pressStart}
      />
    </WatchPage>
  );
}

const styles = StyleSheet.create({
  today: { alignItems: "center", gap: 2 },
});
