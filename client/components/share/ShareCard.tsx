import { LinearGradient } from "expo-linear-gradient";
import { useState, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextStyle } from "react-native";

import { spacing } from "@/theme/metrics";
import { DARK_PALETTE } from "@/theme/palettes";
import { ThemeProvider } from "@/theme/ThemeProvider";
import { getTypeStyle, NUMBER_GLYPH_WIDTH_EM, type TextVariant } from "@/theme/typography";

import { AppText } from "../AppText";
import { Logo } from "../art/Logo";
import { RidgeLine } from "../art/RidgeLine";
import { Divider } from "../Divider";
import type { ShareCardContent } from "./shareCardContent";

/** The width at which the card's text has its normal size. */
const REFERENCE_WIDTH = 358;
const MAX_HEADLINE_FONT_SIZE = 72;
/** The width of the headline's digits at `REFERENCE_WIDTH`, which leaves space for a unit. */
const MAX_HEADLINE_WIDTH = 270;

interface ShareCardProps {
  content: ShareCardContent;
  ref: Ref<View>;
}

/** A 4:5 image. Its text follows the card's width, and neither the theme nor the text size. */
export function ShareCard({ content, ref }: ShareCardProps): ReactElement {
  const { t } = useTranslation("share");
  const { label, title, headline, stats, date, isEstimated } = content;
  const [width, setWidth] = useState(0);
  const scale = (width || REFERENCE_WIDTH) / REFERENCE_WIDTH;
  const getTextStyle = (variant: TextVariant): TextStyle => getTypeStyle(variant, scale);
  const fittingFontSize = MAX_HEADLINE_WIDTH / (headline.value.length * NUMBER_GLYPH_WIDTH_EM);
  const fontSize = scale * Math.min(MAX_HEADLINE_FONT_SIZE, fittingFontSize);

  return (
    <ThemeProvider preference="dark">
      <View
        ref={ref}
        // Android removes a collapsible view, which then cannot be captured.
        collapsable={false}
        accessible
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.card}
        testID="share-card"
      >
        <LinearGradient
          colors={[DARK_PALETTE.cardAccentTint, DARK_PALETTE.cardTop, DARK_PALETTE.cardBottom]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <RidgeLine style={styles.ridge} />
        <View style={styles.header}>
          <Logo />
          <View>
            <AppText color="textMuted" align="right" style={getTextStyle("smallStrong")}>
              {date}
            </AppText>
            {isEstimated && (
              <AppText color="textMuted" align="right" style={getTextStyle("small")}>
                {t("card.estimated")}
              </AppText>
            )}
          </View>
        </View>
        <View style={styles.body}>
          <AppText color="personalBest" style={getTextStyle("label")}>
            {label}
          </AppText>
          <AppText numberOfLines={2} style={getTextStyle("title")}>
            {title}
          </AppText>
          <View style={styles.headline}>
            <AppText variant="numberXLarge" style={{ fontSize, lineHeight: 1.15 * fontSize }}>
              {headline.value}
            </AppText>
            <AppText color="textMuted" style={getTextStyle("body")}>
              {headline.unit}
            </AppText>
          </View>
          <Divider />
          <View style={[styles.stats, stats.length > 2 && styles.spreadStats]}>
            {stats.map((stat) => (
              <View key={stat.label}>
                <AppText style={getTextStyle("numberSmall")}>{stat.value}</AppText>
                <AppText color="textMuted" style={getTextStyle("small")}>
                  {stat.label}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    aspectRatio: 4 / 5,
    justifyContent: "space-between",
    padding: spacing.xl,
    backgroundColor: DARK_PALETTE.cardBottom,
  },
  ridge: { position: "absolute", top: "15%", left: 0, right: 0, height: "42%" },
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  body: { gap: spacing.xs },
  headline: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  stats: { flexDirection: "row", gap: spacing.xxl, paddingTop: spacing.sm },
  spreadStats: { justifyContent: "space-between", gap: spacing.sm },
});
