import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { spacing } from "@/theme/metrics";

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
});
