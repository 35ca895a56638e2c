import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

import { AppText } from "../AppText";
import { LOGO_GEOMETRY } from "./logoGeometry";

const LOGO_SIZES = {
  medium: { markSize: 24, textVariant: "heading" },
  large: { markSize: 32, textVariant: "title" },
} as const;

export function Logo({ size = "medium" }: { size?: keyof typeof LOGO_SIZES }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { markSize, textVariant } = LOGO_SIZES[size];
  return (
    <View style={styles.logo}>
      <Svg width={markSize} height={markSize} viewBox={LOGO_GEOMETRY.viewBox}>
        {LOGO_GEOMETRY.strokes.map(({ path, width }) => (
          <Path
            key={path}
            d={path}
            stroke={colors.accent}
            strokeWidth={width}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <AppText role="heading" variant={textVariant} style={styles.wordmark}>
        {t("appName")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  wordmark: { letterSpacing: 2 },
});
