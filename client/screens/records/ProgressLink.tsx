import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import type { SessionSource } from "@/domain/session/session";
import { useHasSubscription } from "@/hooks/useHasSubscription";

export function ProgressLink({ source }: { source: SessionSource }): ReactElement {
  const { t } = useTranslation("analysis");
  const navigation = useNavigation();
  const hasSubscription = useHasSubscription();
  return (
    <ListRow
      icon="trending-up"
      title={t("progress.title")}
      titleBadge={!hasSubscription && <Icon name="lock" size="small" color="textMuted" />}
      subtitle={t("progress.link")}
      onPress={() => navigation.navigate("Progress", { source })}
    />
  );
}
