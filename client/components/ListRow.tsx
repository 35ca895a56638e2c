import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type PressableProps } from "react-native";

import { splitQuantity } from "@/format/quantities";
import { useFontScale } from "@/hooks/useFontScale";
import { sizes, spacing } from "@/theme/metrics";
import type { ColorToken } from "@/theme/palettes";
import { LARGE_FONT_SCALE, STACKED_FONT_SCALE } from "@/theme/typography";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { PressableOpacity } from "./PressableOpacity";
import { ValueWithUnit } from "./ValueWithUnit";

export interface ListRowProps extends Omit<PressableProps, "style" | "children"> {
  title: string;
  /** Also colours the icon. */
  titleColor?: ColorToken;
  titleBadge?: ReactNode;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Set in the number font, and its unit in small text. */
  value?: string;
  valueCaption?: string;
  trailing?: ReactNode;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
}

/** A row of a `RowGroup`. With `onPress` the whole row is one button. */
export function ListRow({
  title,
  titleColor,
  titleBadge,
  subtitle,
  icon,
  leading,
  value,
  valueCaption,
  trailing,
  hasChevron,
  ...pressableProps
}: ListRowProps): ReactElement {
  const isPressable = Boolean(pressableProps.onPress);
  const fontScale = useFontScale();
  const isStacked = fontScale >= STACKED_FONT_SCALE;
  // Large text needs the width of the icon tile.
  const isIconHidden = fontScale >= LARGE_FONT_SCALE;
  const titleText = (
    <AppText
      variant="bodyStrong"
      color={titleColor}
      numberOfLines={isStacked ? 4 : 2}
      style={styles.title}
    >
      {title}
    </AppText>
  );
  const valueView = value !== undefined && (
    <View style={isStacked ? styles.stackedValue : styles.value}>
      <ValueWithUnit {...splitQuantity(value)} />
      {valueCaption !== undefined && (
        <AppText variant="caption" color="textMuted">
          {valueCaption}
        </AppText>
      )}
    </View>
  );
  const content = (
    <>
      {icon && !isIconHidden && <IconTile icon={icon} color={titleColor} />}
      {leading}
      <View style={styles.text}>
        {titleBadge ? (
          <View style={styles.titleLine}>
            {titleText}
            {titleBadge}
          </View>
        ) : (
          titleText
        )}
        {subtitle !== undefined && (
          <AppText variant="small" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {isStacked && valueView}
      </View>
      {!isStacked && valueView}
      {trailing}
      {(hasChevron ?? isPressable) && <Icon name="chevron-right" color="textSubtle" />}
    </>
  );

  return isPressable ? (
    <PressableOpacity style={styles.row} {...pressableProps}>
      {content}
    </PressableOpacity>
  ) : (
    <View style={styles.row} testID={pressableProps.testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - spacing.xxs,
  },
  text: { flex: 1 },
  titleLine: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  title: { flexShrink: 1 },
  value: { alignItems: "flex-end", gap: spacing.xxs },
  stackedValue: { flexDirection: "row", alignItems: "baseline", gap: spacing.md },
});
