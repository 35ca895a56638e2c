import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { JoinForm } from "@/components/leaderboard/JoinForm";
import { NicknameField } from "@/components/leaderboard/NicknameField";
import { useNicknameForm } from "@/components/leaderboard/useNicknameForm";
import { ListRow } from "@/components/ListRow";
import { useAppStore } from "@/hooks/useAppStore";

import { SettingsSection } from "./SettingsSection";

export function LeaderboardSection(): ReactElement {
  const { t } = useTranslation("leaderboards");
  const isAvailable = useAppStore("leaderboard", (state) => state.isAvailable);
  const nickname = useAppStore("leaderboard", (state) => state.nickname);
  const isMember = isAvailable && nickname !== null;
  return (
    <SettingsSection title={t("title")}>
      {!isAvailable && (
        <ListRow icon="globe" title={t("unavailable.title")} subtitle={t("unavailable.message")} />
      )}
      {isAvailable && !isMember && <JoinRow />}
      {isMember && <NicknameRow nickname={nickname} />}
      {isMember && <LeaveRow nickname={nickname} />}
    </SettingsSection>
  );
}

function JoinRow(): ReactElement {
  const { t } = useTranslation(["leaderboards", "common"]);
  const isDeletionPending = useAppStore("leaderboard", (state) => state.isDeletionPending);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ListRow
        icon="globe"
        title={t("join.title")}
        subtitle={t(isDeletionPending ? "leave.pending" : "row.notJoined")}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} title={t("join.title")} onClose={closeSheet}>
        <AppText color="textMuted">{t("join.message")}</AppText>
        <JoinForm />
        <Button label={t("common:actions.cancel")} variant="text" onPress={closeSheet} />
      </BottomSheet>
    </>
  );
}

/** Only Cancel discards typed text. */
function NicknameRow({ nickname }: { nickname: string }): ReactElement {
  const { t } = useTranslation(["leaderboards", "common"]);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const form = useNicknameForm(closeSheet);

  function cancelEditing(): void {
    closeSheet();
    form.setNickname(nickname);
  }

  return (
    <>
      <ListRow
        icon="user"
        title={t("nickname.label")}
        subtitle={nickname}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} title={t("nickname.change")} onClose={closeSheet}>
        <NicknameField form={form} />
        <Button
          label={t("common:actions.save")}
          loading={form.isSubmitting}
          onPress={form.submitForm}
        />
        <Button label={t("common:actions.cancel")} variant="text" onPress={cancelEditing} />
      </BottomSheet>
    </>
  );
}

function LeaveRow({ nickname }: { nickname: string }): ReactElement {
  const { t } = useTranslation("leaderboards");
  const leave = useAppStore("leaderboard", (state) => state.leave);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="log-out"
        title={t("leave.action")}
        titleColor="danger"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        visible={isConfirming}
        title={t("leave.title")}
        message={t("leave.message", { nickname })}
        confirmLabel={t("leave.confirm")}
        onConfirm={() => {
          setIsConfirming(false);
          void leave();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
