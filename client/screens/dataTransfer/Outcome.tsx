import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import type { IconName } from "@/components/Icon";
import { spacing } from "@/theme/metrics";

interface OutcomeProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A headline and its cards, centred as one group. */
export function Outcome({ children, ...headlineProps }: OutcomeProps): ReactElement {
  return (
    <View style={styles.group}>
      <View>
        <EmptyState {...headlineProps} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, justifyContent: "center", gap: spacing.md },
});
