import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { getTopPercent } from "@/domain/leaderboard/topPercent";
import { isTimeKind, TIME_KIND_DISTANCES_M } from "@/domain/personalBests/personalBest";
import { formatInteger } from "@/format/numbers";
import { formatMeters } from "@/format/quantities";
import { createStylesHook } from "@/theme/createStylesHook";

import { useEntryText, type EntryProps } from "./useEntryText";

export function OwnEntryCard(props: EntryProps & { entryCount: number }): ReactElement {
  const { t } = useTranslation("leaderboards");
  const styles = useStyles();
  const { rank, nickname, value } = useEntryText(props);
  const total = formatInteger(props.entryCount);
  const percent = getTopPercent(props.entry.rank, props.entryCount);
  return (
    <Card accessible highlighted padded={false} style={styles.card} testID="own-entry">
      <ListRow
        leading={<AppText variant="numberSmall">{rank}</AppText>}
        title={nickname}
        subtitle={
          percent !== null ? t("topPercent", { percent, total }) : t("rankOf", { rank, total })
        }
        value={value}
      />
    </Card>
  );
}

export function UnrankedCard({ kind, source }: Omit<EntryProps, "entry">): ReactElement {
  const { t } = useTranslation("leaderboards");
  return (
    <Card accessible padded={false}>
      <ListRow
        title={t("unranked.title")}
        subtitle={
          isTimeKind(kind)
            ? t(`unranked.${source}.time`, { distance: formatMeters(TIME_KIND_DISTANCES_M[kind]) })
            : t(`unranked.${source}.total`)
        }
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({ card: { borderColor: colors.accent } }));
