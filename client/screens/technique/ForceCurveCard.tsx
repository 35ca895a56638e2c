import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { useAppStore } from "@/hooks/useAppStore";
import { spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

import { ForceCurveChart } from "./ForceCurveChart";
import { AVERAGE_LINE } from "./ForceCurvePlot";

const ILLUSTRATION_HEIGHT = 72;

function CurveNotice({ reason }: { reason: "waiting" | "missing" }): ReactElement {
  const { t } = useTranslation("technique");
  const { colors } = useTheme();
  return (
    <View accessible style={styles.notice}>
      <View style={styles.illustration}>
        <Svg width="100%" height="100%" viewBox="0 0 180 72">
          <Path
            d="M10 68C30 68 38 6 66 6S120 68 170 68"
            fill={colors.controlFill}
            stroke={reason === "waiting" ? colors.accent : colors.textSubtle}
            {...AVERAGE_LINE}
          />
        </Svg>
      </View>
      <AppText variant="heading" align="center">
        {t(`${reason}.title`)}
      </AppText>
      <AppText variant="caption" color="textMuted" align="center">
        {t(`${reason}.message`)}
      </AppText>
    </View>
  );
}

export function ForceCurveCard({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { lastCurve, average, isCurveMissing } = useAppStore("technique", (state) => state);
  return (
    <Card highlighted padded={false} style={style}>
      {lastCurve && !isCurveMissing ? (
        <ForceCurveChart lastCurve={lastCurve} averageCurve={average?.curve} />
      ) : (
        <CurveNotice reason={isCurveMissing ? "missing" : "waiting"} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flex: 1,
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  illustration: { flex: 1, maxHeight: ILLUSTRATION_HEIGHT, marginBottom: spacing.xs },
});
