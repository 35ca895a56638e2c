import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NonMemberScreen } from "@/components/leaderboard/NonMemberScreen";
import { useChallenges, useIsMember } from "@/hooks/useServerQueries";
import type { RootScreenProps } from "@/navigation/routes";

import { CodeEntry } from "./CodeEntry";
import { InvitationPreview } from "./InvitationPreview";

export function JoinChallengeScreen({
  navigation,
  route,
}: RootScreenProps<"JoinChallenge">): ReactElement {
  const { t } = useTranslation("challenges");
  const code = route.params?.code;
  const [rejectedCode, setRejectedCode] = useState("");
  const isMember = useIsMember();
  const ownCode = useChallenges().data?.body.challenges.find((own) => own.code === code)?.code;
  const header = { title: t("join.title"), onBack: () => navigation.goBack() };

  // Holds after accepting, and for the link of a challenge that the athlete is already in.
  useEffect(() => {
    if (ownCode !== undefined) navigation.replace("Challenge", { code: ownCode });
  }, [navigation, ownCode]);

  if (!isMember) return <NonMemberScreen {...header} />;
  if (code === undefined) {
    return (
      <CodeEntry
        header={header}
        initialCode={rejectedCode}
        onSubmit={(typedCode) => navigation.setParams({ code: typedCode })}
      />
    );
  }
  return (
    <InvitationPreview
      key={code}
      header={header}
      code={code}
      onEditCode={() => {
        setRejectedCode(code);
        navigation.setParams({ code: undefined });
      }}
    />
  );
}
