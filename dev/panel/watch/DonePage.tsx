import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { formatDuration, formatPace } from "@/format/durations";
import { formatInteger } from "@/format/numbers";
import { getMetersQuantity } from "@/format/quantities";
import type { ColorToken } from "@/theme/palettes";
import type { SyncState } from "@watch/watchScreen";

import { type SessionPageProps, WatchMetric, WatchPage, WatchText } from "./watchParts";

const SYNC_NOTICES: Record<
  SyncState | "mirrored",
  { text: string; icon: IconName; color: ColorToken }
> = {
  pending: { text: "Waiting for phone", icon: "clock", color: "personalBest" },
  synced: { text: "Sent to phone", icon: "check", color: "success" },
  tooShort: { text: "Too short to save", icon: "info", color: "textMuted" },
  mirrored: { text: "Recorded on phone", icon: "check", color: "success" },
};

export function DonePage({ watch, screen, stats }: SessionPageProps): ReactElement {
  const { text, icon, color } = SYNC_NOTICES[screen.syncState ?? "mirrored"];
  return (
    <WatchPage>
      <View style={styles.header}>
        <WatchText font="display" size={20} color="textPrimary">
          DONE
        </WatchText>
        <Pressable role="button" aria-label="Close on the watch" onPress={watch.pressDismiss}>
          <Icon name="x" size="large" color="textMuted" />
        </Pressable>
      </View>
      <View>
        <WatchMetric {...getMetersQuantity(stats.distanceM, screen.isEstimated)} size={36} />
        <WatchMetric value={formatDuration(stats.movingSeconds)} unit="time" size={19} />
        <WatchMetric value={formatPace(stats.averagePaceSeconds)} unit="/500 m" size={19} />
        <WatchMetric value={formatInteger(stats.strokes)} unit="strokes" size={19} />
      </View>
      <View style={styles.notice}>
        <Icon name={icon} size="small" color={color} />
        <WatchText color={color}>{text}</WatchText>
      </View>
    </WatchPage>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  notice: { flexDirection: "row", alignItems: "center", gap: 6, marginBottom: 4 },
});
