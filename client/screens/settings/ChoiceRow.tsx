import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useFontScale } from "@/hooks/useFontScale";
import { spacing } from "@/theme/metrics";
import { LARGE_FONT_SCALE } from "@/theme/typography";

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const MAX_INLINE_OPTION_COUNT = 2;

/** The options stand beside the title, or beneath it when they need the row's width. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  ...choiceProps
}: ChoiceRowProps<Value>): ReactElement {
  const isInline =
    useFontScale() < LARGE_FONT_SCALE && choiceProps.options.length <= MAX_INLINE_OPTION_COUNT;
  const control = <SegmentedControl label={title} compact={isInline} {...choiceProps} />;

  if (isInline) return <ListRow icon={icon} title={title} trailing={control} />;
  return (
    <View>
      <ListRow icon={icon} title={title} />
      <View style={styles.control}>{control}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
