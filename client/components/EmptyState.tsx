import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/metrics";

import { AppText } from "./AppText";
import { RidgeLine } from "./art/RidgeLine";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message: string;
  /** Replaces the ridge line, for an error or a locked feature. */
  icon?: IconName;
  action?: { label: string; onPress: () => void; icon?: IconName };
  children?: ReactNode;
}

/** Centred in the remaining height of its parent. */
export function EmptyState({
  title,
  message,
  icon,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {icon ? <IconTile icon={icon} /> : <RidgeLine fade="both" style={styles.ridge} />}
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  ridge: { width: 260, height: 100 },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
