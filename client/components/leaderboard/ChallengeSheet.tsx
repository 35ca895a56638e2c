import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppStore } from "@/hooks/useAppStore";
import { useIsMember } from "@/hooks/useServerQueries";

import { JoinForm } from "./JoinForm";
import { NewChallengeForm, type ChallengeDefaults } from "./NewChallengeForm";
import { useRunningChallengesText } from "./useRunningChallengesText";
import { AppText } from "../AppText";
import { BottomSheet } from "../BottomSheet";
import { Button } from "../Button";
import { ListRow } from "../ListRow";
import { RowGroup } from "../RowGroup";

interface ChallengeSheetProps extends ChallengeDefaults {
  visible: boolean;
  /** Adds rows that open the list of challenges and the code entry. */
  hasLinks?: boolean;
  onClose: () => void;
}

/** Creates a challenge and opens it. An athlete who has not joined does so here first. */
export function ChallengeSheet({
  visible,
  hasLinks = false,
  onClose,
  ...defaults
}: ChallengeSheetProps): ReactElement {
  const { t } = useTranslation(["challenges", "leaderboards", "common"]);
  const navigation = useNavigation();
  const isAvailable = useAppStore("leaderboard", (state) => state.isAvailable);
  const isMember = useIsMember();
  const runningText = useRunningChallengesText();

  function openChallenge(code: string): void {
    onClose();
    navigation.navigate("Challenge", { code });
  }

  function openScreen(name: "Challenges" | "JoinChallenge"): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <BottomSheet visible={visible} title={t("challengeFriend")} onClose={onClose}>
      {isMember ? (
        <NewChallengeForm defaults={defaults} onCreated={openChallenge} />
      ) : (
        <AppText color="textMuted">
          {t(isAvailable ? "leaderboards:join.message" : "leaderboards:unavailable.message")}
        </AppText>
      )}
      {isAvailable && !isMember && <JoinForm />}
      {isMember && hasLinks && (
        <RowGroup>
          <ListRow
            icon="list"
            title={t("create.list")}
            subtitle={runningText}
            onPress={() => openScreen("Challenges")}
          />
          <ListRow icon="hash" title={t("join.open")} onPress={() => openScreen("JoinChallenge")} />
        </RowGroup>
      )}
      <Button label={t("common:actions.close")} variant="text" onPress={onClose} />
    </BottomSheet>
  );
}
