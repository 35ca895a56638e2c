import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useVoiceOverAnnouncement } from "@/hooks/useVoiceOverAnnouncement";
import { spacing } from "@/theme/metrics";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { NOTICE_TONES, type NoticeTone } from "./noticeTones";

interface BannerProps {
  tone: NoticeTone;
  title?: string;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

/** A notice that stays in the content for as long as its cause lasts. */
export function Banner({
  tone,
  title,
  message,
  icon,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  useVoiceOverAnnouncement(tone === "error" ? [title, message].join("\n").trim() : undefined);
  return (
    <Card style={styles.banner}>
      <View style={styles.icon}>
        <Icon name={icon ?? NOTICE_TONES[tone].icon} color={NOTICE_TONES[tone].color} />
      </View>
      <View style={styles.body}>
        <View accessible role={tone === "error" ? "alert" : "status"} aria-live="polite">
          {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
          <AppText variant="small" color={title === undefined ? "textPrimary" : "textMuted"}>
            {message}
          </AppText>
        </View>
        {action && <Button {...action} variant="outline" size="small" style={styles.action} />}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="x" label={t("actions.dismiss")} color="textMuted" onPress={onDismiss} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  icon: { paddingTop: spacing.xxs },
  body: { flex: 1, alignSelf: "center", gap: spacing.sm },
  action: { alignSelf: "flex-start", paddingHorizontal: spacing.lg },
  dismiss: { margin: -spacing.md },
});
