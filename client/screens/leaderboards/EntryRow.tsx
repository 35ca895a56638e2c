import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Divider } from "@/components/Divider";
import { createStylesHook } from "@/theme/createStylesHook";
import { radii, sizes, spacing } from "@/theme/metrics";

import { useEntryText, type EntryProps } from "./useEntryText";

const RANK_MIN_WIDTH = 32;

/** Consecutive rows form one card, which a virtualised list cannot wrap around them. */
export function EntryRow(props: EntryProps & { isFirst: boolean; isLast: boolean }): ReactElement {
  const { entry, isFirst, isLast } = props;
  const styles = useStyles();
  const text = useEntryText(props);
  return (
    <View
      accessible
      role="group"
      aria-label={text.label}
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast && styles.last,
        entry.isOwn && styles.own,
      ]}
    >
      {!isFirst && <Divider variant="inset" />}
      <View style={styles.row}>
        <AppText variant="numberSmall" color="textMuted" style={styles.rank}>
          {text.rank}
        </AppText>
        <AppText
          variant="bodyStrong"
          color={entry.isOwn ? "accentText" : "textPrimary"}
          numberOfLines={2}
          style={styles.nickname}
        >
          {text.nickname}
        </AppText>
        <AppText variant="numberSmall">{text.value}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: {
    borderLeftWidth: sizes.border,
    borderRightWidth: sizes.border,
    borderColor: colors.divider,
    backgroundColor: colors.cardBottom,
  },
  first: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  own: { backgroundColor: colors.cardAccentTint },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  rank: { minWidth: RANK_MIN_WIDTH },
  nickname: { flex: 1 },
}));
