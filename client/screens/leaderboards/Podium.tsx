import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { FittedNumber } from "@/components/FittedNumber";
import { createStylesHook } from "@/theme/createStylesHook";
import { radii, spacing } from "@/theme/metrics";
import type { LeaderboardEntry } from "@shared/scores";

import { useEntryText, type EntryProps } from "./useEntryText";

export const PODIUM_ENTRY_COUNT = 3;

/** Left to right. */
const ENTRY_INDEXES = [1, 0, 2];
const STEP_HEIGHT_BY_RANK: Record<number, number> = { 1: 76, 2: 54, 3: 40 };

type PodiumProps = Omit<EntryProps, "entry"> & { entries: LeaderboardEntry[] };

export function Podium({ entries, ...board }: PodiumProps): ReactElement {
  const styles = useStyles();
  return (
    <Card highlighted style={styles.podium} testID="podium">
      {ENTRY_INDEXES.map((index) => (
        <View key={index} style={styles.column}>
          {entries[index] ? (
            <PodiumStep entry={entries[index]} {...board} />
          ) : (
            <View style={[styles.step, { height: STEP_HEIGHT_BY_RANK[index + 1] }]} />
          )}
        </View>
      ))}
    </Card>
  );
}

function PodiumStep(props: EntryProps): ReactElement {
  const styles = useStyles();
  const text = useEntryText(props);
  const { rank, isOwn } = props.entry;
  return (
    <View accessible role="group" aria-label={text.label}>
      <AppText
        variant={isOwn ? "captionStrong" : "caption"}
        color={isOwn ? "accentText" : "textMuted"}
        align="center"
        numberOfLines={2}
      >
        {text.nickname}
      </AppText>
      <FittedNumber value={text.value} variant="numberSmall" align="center" style={styles.value} />
      <View
        style={[styles.step, rank === 1 && styles.topStep, { height: STEP_HEIGHT_BY_RANK[rank] }]}
      >
        <AppText variant="heading" color={rank === 1 ? "textOnAccent" : "textPrimary"}>
          {text.rank}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  podium: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm, paddingBottom: 0 },
  column: { flex: 1 },
  value: { marginTop: spacing.xxs, marginBottom: spacing.xs },
  step: {
    alignItems: "center",
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.tile,
    borderTopRightRadius: radii.tile,
    backgroundColor: colors.controlFill,
  },
  topStep: { backgroundColor: colors.goldFill },
}));
