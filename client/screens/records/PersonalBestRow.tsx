import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import type { CalendarDay } from "@/domain/history/calendarDay";
import {
  isTimeKind,
  TIME_KIND_DISTANCES_M,
  type PersonalBest,
  type PersonalBestKind,
} from "@/domain/personalBests/personalBest";
import type { SessionSource } from "@/domain/session/session";
import { MISSING_VALUE } from "@/format/numbers";
import { formatMeters } from "@/format/quantities";
import { formatBestDate, formatBestValue } from "@/format/records";
import { joinDetails } from "@/format/sessions";

import { RowWithAction } from "./RowWithAction";
import { useRaceSetup } from "./useRaceSetup";

interface PersonalBestRowProps {
  kind: PersonalBestKind;
  source: SessionSource;
  best: PersonalBest | undefined;
  today: CalendarDay;
}

/** Opens the session that set the best. A time also has a button that races its distance. */
export function PersonalBestRow({ kind, source, best, today }: PersonalBestRowProps): ReactElement {
  const { t } = useTranslation("records");
  const navigation = useNavigation();
  const openRaceSetup = useRaceSetup(source);
  const title = t(`kinds.${kind}`);

  const row = best ? (
    <ListRow
      title={title}
      subtitle={joinDetails(
        formatBestDate(best, today),
        best.isFromLongerSession && t("fromLongerSession"),
      )}
      value={formatBestValue(best)}
      hasChevron={!isTimeKind(kind)}
      onPress={() => navigation.navigate("SessionDetail", { sessionId: best.sessionId })}
    />
  ) : (
    <ListRow title={title} subtitle={t("notSet")} value={MISSING_VALUE} />
  );
  if (!isTimeKind(kind)) return row;

  const distanceM = TIME_KIND_DISTANCES_M[kind];
  return (
    <RowWithAction
      action={
        <IconButton
          icon="flag"
          color="accentText"
          label={t("raceDistance", { distance: formatMeters(distanceM) })}
          onPress={() => openRaceSetup(distanceM)}
        />
      }
    >
      {row}
    </RowWithAction>
  );
}
