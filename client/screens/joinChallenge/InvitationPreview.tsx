import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SkiTrackScene } from "@/components/art/SkiTrackScene";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { FittedNumber } from "@/components/FittedNumber";
import { ChallengeOverline, ChallengeRules } from "@/components/leaderboard/ChallengeTerms";
import { LoadingState } from "@/components/LoadingState";
import { Screen } from "@/components/Screen";
import type { ScreenHeaderProps } from "@/components/ScreenHeader";
import { isRefusal } from "@/domain/leaderboard/requestError";
import { formatChallengeError } from "@/format/challenges";
import { getMetersQuantity } from "@/format/quantities";
import { useInvitation, useServerMutation } from "@/hooks/useServerQueries";
import { spacing } from "@/theme/metrics";

const MIN_ILLUSTRATION_HEIGHT = 120;

export function InvitationPreview(props: {
  header: ScreenHeaderProps;
  code: string;
  onEditCode: () => void;
}): ReactElement {
  const { header, code, onEditCode } = props;
  const { t } = useTranslation(["challenges", "common"]);
  const query = useInvitation(code);
  const joining = useServerMutation((queries) => queries.joinChallenge(code));

  if (query.isError && !query.isFetching) {
    const action = isRefusal(query.error)
      ? { label: t("join.editCode"), onPress: onEditCode }
      : { label: t("common:actions.retry"), onPress: () => void query.refetch() };
    return (
      <Screen {...header}>
        <EmptyState
          icon={isRefusal(query.error) ? "alert-circle" : "cloud-off"}
          title={t("join.failed", { code })}
          message={formatChallengeError(query.error)}
          action={action}
        />
      </Screen>
    );
  }

  const invitation = query.data;
  if (!invitation) {
    return (
      <Screen {...header}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      footer={
        <Button
          label={t("join.accept")}
          size="large"
          loading={joining.isPending}
          onPress={() => joining.mutate()}
        />
      }
    >
      {joining.isError && <Banner tone="error" message={formatChallengeError(joining.error)} />}
      <Card highlighted style={styles.card}>
        <AppText role="heading" variant="title" align="center">
          {t("join.invitation", { nickname: invitation.creatorNickname })}
        </AppText>
        <View style={styles.illustration}>
          <SkiTrackScene style={StyleSheet.absoluteFill} />
        </View>
        <FittedNumber
          {...getMetersQuantity(invitation.distanceM)}
          variant="numberXLarge"
          align="center"
        />
        <ChallengeOverline terms={invitation} />
      </Card>
      <ChallengeRules terms={invitation} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, paddingVertical: spacing.xl },
  illustration: { flexGrow: 1, minHeight: MIN_ILLUSTRATION_HEIGHT, marginHorizontal: -spacing.lg },
});
