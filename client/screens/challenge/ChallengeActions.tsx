import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ChallengeSheet } from "@/components/leaderboard/ChallengeSheet";
import {
  createChallengeLink,
  getOpponentGhost,
  getStanding,
} from "@/domain/leaderboard/challenges";
import { formatMeters } from "@/format/quantities";
import { useAppStore } from "@/hooks/useAppStore";
import { useSharing } from "@/hooks/useSharing";
import type { Challenge } from "@shared/challenges";

/** The footer. A friend's time can also be raced after the challenge has ended. */
export function ChallengeActions({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation("challenges");
  const navigation = useNavigation();
  const sharing = useSharing();
  const showToast = useAppStore("toast", (state) => state.showToast);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isSharing, setIsSharing] = useState(false);
  const { code, distanceM, source } = challenge;
  const distance = formatMeters(distanceM);
  const friendGhost = getOpponentGhost(challenge);
  const needsOpponent = getStanding(challenge) === "noOpponent";
  const isOpen = challenge.status === "open";

  async function shareInvitation(): Promise<void> {
    const text = t("invite.text", { distance, code, link: createChallengeLink(code) });
    setIsSharing(true);
    await sharing.shareText(text).catch(() => showToast("error", t("invite.failed")));
    setIsSharing(false);
  }

  return (
    <>
      {needsOpponent && (
        <Button
          label={t("invite.action")}
          icon="share"
          size="large"
          loading={isSharing}
          onPress={() => void shareInvitation()}
        />
      )}
      {!isOpen && <Button label={t("rematch")} size="large" onPress={() => setIsSheetOpen(true)} />}
      {(isOpen || friendGhost) && (
        <Button
          label={
            friendGhost
              ? t("raceFriend", { nickname: friendGhost.nickname })
              : t("race", { distance })
          }
          icon="flag"
          variant={isOpen && !needsOpponent ? "accent" : "outline"}
          size="large"
          onPress={() => navigation.navigate("RaceSetup", { distanceM, source, friendGhost })}
        />
      )}
      <ChallengeSheet
        visible={isSheetOpen}
        distanceM={distanceM}
        source={source}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
