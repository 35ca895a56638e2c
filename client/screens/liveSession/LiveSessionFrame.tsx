import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { LiveStatusPill } from "@/components/session/LiveStatusPill";
import { usePauseControl } from "@/components/session/usePauseControl";
import { useLiveValue } from "@/hooks/useLiveValue";
import { sizes, spacing } from "@/theme/metrics";

import { FeedbackLine } from "./FeedbackLine";
import { HoldToStopButton } from "./HoldToStopButton";
import { SessionPages } from "./SessionPages";
import type { Feedback } from "./useFeedback";

interface LiveSessionFrameProps {
  /** Replaces "Running" in the header. */
  runningLabel?: string;
  /** Shown in the feedback line while the session runs and there is no cue or warning. */
  runningFeedback?: Feedback;
  /** The body. It takes the free height with `flex: 1`, and does not scroll. */
  children: ReactNode;
}

function SourceIndicator(): ReactElement {
  const { t } = useTranslation("live");
  const source = useLiveValue((_live, options) => options.source) ?? "monitor";
  const isLinkLost = useLiveValue((live) => live.isLinkLost);
  return (
    <View
      accessible
      role="img"
      aria-label={t(`source.${source}.${isLinkLost ? "lost" : "connected"}`)}
      style={styles.source}
    >
      <Icon
        name={source === "watch" ? "watch" : "bluetooth"}
        color={isLinkLost ? "danger" : "textMuted"}
      />
    </View>
  );
}

function SessionControls(): ReactElement {
  const { label, icon, isConnecting, togglePause } = usePauseControl();
  return (
    <View style={styles.controls}>
      <Button
        label={label}
        icon={icon}
        size="large"
        loading={isConnecting}
        onPress={togglePause}
        style={styles.pauseButton}
      />
      <HoldToStopButton />
    </View>
  );
}

/** The header, feedback line and controls that every kind of session shares. */
export function LiveSessionFrame(props: LiveSessionFrameProps): ReactElement {
  const { t } = useTranslation("live");
  const navigation = useNavigation();
  return (
    <Screen
      layout="fixed"
      headerLeft={
        <IconButton
          icon="chevron-down"
          label={t("controls.minimize")}
          onPress={() => navigation.goBack()}
        />
      }
      headerCenter={<LiveStatusPill runningLabel={props.runningLabel} />}
      headerRight={<SourceIndicator />}
      footer={<SessionControls />}
      contentStyle={styles.content}
      testID="live-session"
    >
      <SessionPages>{props.children}</SessionPages>
      <FeedbackLine runningFeedback={props.runningFeedback} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: 0 },
  source: { width: sizes.touchTarget, alignItems: "center" },
  controls: { flexDirection: "row", gap: spacing.md },
  pauseButton: { flex: 1, paddingHorizontal: spacing.sm },
});
