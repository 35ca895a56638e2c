import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { formatDuration } from "@/format/durations";
import { useLiveValue, type LiveSelector } from "@/hooks/useLiveValue";
import type { ColorToken } from "@/theme/palettes";

import { FillingNumber } from "./FillingNumber";

interface HeroMetricProps {
  label: string;
  selectText: LiveSelector;
  unit?: string;
  color?: ColorToken;
}

const MAX_NUMBER_HEIGHT = 170;
const TIME_PLACEHOLDER = "-:--";

const selectPauseTimeText: LiveSelector = (live) => formatDuration(live.pausedSeconds);

/** The largest number of a body. While the session is paused, the pause's timer replaces it. */
export function HeroMetric(props: HeroMetricProps): ReactElement {
  const { t } = useTranslation("live");
  const pauseLabel = useLiveValue((live) => {
    if (live.state === "paused") return t("metrics.pausedFor");
    const isResting = live.state === "autoPaused" && !live.isAwaitingFirstStroke;
    return isResting ? t("metrics.restingFor") : null;
  });
  const { label, ...numberProps }: HeroMetricProps =
    pauseLabel === null
      ? props
      : { label: pauseLabel, selectText: selectPauseTimeText, color: "personalBest" };

  return (
    <View accessible style={styles.hero}>
      <AppText variant="label" color="textMuted" align="center">
        {label}
      </AppText>
      <FillingNumber
        variant="numberHero"
        align="center"
        reservedLength={4}
        maxHeight={MAX_NUMBER_HEIGHT}
        placeholder={TIME_PLACEHOLDER}
        testID="live-hero"
        {...numberProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flex: 1, justifyContent: "center" },
});
