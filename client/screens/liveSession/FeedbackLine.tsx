import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { useFontScale } from "@/hooks/useFontScale";
import { useVoiceOverAnnouncement } from "@/hooks/useVoiceOverAnnouncement";
import { spacing } from "@/theme/metrics";
import { getTypeStyle } from "@/theme/typography";

import { useFeedback, type Feedback } from "./useFeedback";

const LINE_COUNT = 2;
/** The largest text size at which every message fits `LINE_COUNT` lines on a small phone. */
const MAX_FONT_SCALE = 1.3;

/** One message at a time, in a card of constant height, so the numbers above never move. */
export function FeedbackLine({ runningFeedback }: { runningFeedback?: Feedback }): ReactElement {
  const { text, icon, color, isUrgent } = useFeedback(runningFeedback);
  const typeStyle = getTypeStyle("bodyStrong", Math.min(useFontScale(), MAX_FONT_SCALE));
  const height = LINE_COUNT * typeStyle.lineHeight + spacing.sm;
  useVoiceOverAnnouncement(isUrgent ? text : undefined);

  return (
    <Card
      accessible
      role="status"
      aria-live="polite"
      highlighted={isUrgent}
      padded={false}
      style={[styles.line, { height }]}
    >
      <Icon name={icon} size="large" color={color} />
      <AppText numberOfLines={LINE_COUNT} style={[typeStyle, styles.text]}>
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
});
