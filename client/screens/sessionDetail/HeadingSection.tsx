import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Pill } from "@/components/Pill";
import { SessionOverline } from "@/components/session/SessionOverline";
import { listHeldBests } from "@/domain/personalBests/currentBests";
import type { Session } from "@/domain/session/session";
import { formatBestBadge } from "@/format/records";
import { formatSessionTitle } from "@/format/sessions";
import { useAllSessions } from "@/hooks/useAllSessions";
import { spacing } from "@/theme/metrics";

/** When and how the session was recorded, its title, and the personal bests that it holds. */
export function HeadingSection({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation("history");
  const navigation = useNavigation();
  const sessions = useAllSessions();
  const heldBests = sessions ? listHeldBests(sessions, session) : [];

  return (
    <View>
      <SessionOverline session={session} />
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title" style={styles.title}>
          {formatSessionTitle(session)}
        </AppText>
        <IconButton
          icon="edit-2"
          color="textMuted"
          label={t("detail.edit")}
          onPress={() =>
            navigation.navigate("EditSession", { sessionId: session.id, field: "title" })
          }
        />
      </View>
      <View style={styles.bests}>
        {heldBests.map((best) => (
          <Pill
            key={best.kind}
            color="personalBest"
            leading={<Icon name="award" size="small" color="personalBest" />}
            label={formatBestBadge(best)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the button with those of the header.
  titleRow: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md },
  title: { flex: 1 },
  bests: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.xs },
});
