import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Divider } from "@/components/Divider";
import { HistoryLoadingState } from "@/components/history/HistoryLoadingState";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { MAX_COMPARED_SESSIONS, MIN_COMPARED_SESSIONS } from "@/domain/analysis/comparison";
import { getSessionDay } from "@/domain/history/calendarDay";
import { getAveragePaceSeconds } from "@/domain/session/pace";
import type { Session } from "@/domain/session/session";
import { getMetricQuantity } from "@/format/analysis";
import { formatRelativeDay } from "@/format/dates";
import { formatMeters, joinQuantity } from "@/format/quantities";
import { formatSessionTitle, joinDetails } from "@/format/sessions";
import { useAllSessions } from "@/hooks/useAllSessions";
import { useToday } from "@/hooks/useToday";
import type { RootScreenProps } from "@/navigation/routes";
import { LIST_WINDOW_SIZE } from "@/screens/listWindowSize";

/** Fills the tallest phone. */
const INITIAL_ROW_COUNT = 12;

function InsetDivider(): ReactElement {
  return <Divider variant="inset" />;
}

export function SessionPickerScreen({
  navigation,
  route,
}: RootScreenProps<"CompareSessionPicker">): ReactElement {
  const { t } = useTranslation(["analysis", "common"]);
  const sessions = useAllSessions();
  const today = useToday();
  const [sessionIds, setSessionIds] = useState(route.params.sessionIds);
  const isFull = sessionIds.length >= MAX_COMPARED_SESSIONS;
  const hasEnough = sessionIds.length >= MIN_COMPARED_SESSIONS;

  function renderSession(session: Session): ReactElement {
    const isPicked = sessionIds.includes(session.id);
    const isDisabled = isFull && !isPicked;
    return (
      <ListRow
        role="checkbox"
        aria-checked={isPicked}
        disabled={isDisabled}
        leading={
          <Icon
            name={isPicked ? "check-square" : "square"}
            size="large"
            color={isPicked ? "accentText" : "controlBorder"}
          />
        }
        title={formatSessionTitle(session)}
        titleColor={isDisabled ? "textSubtle" : "textPrimary"}
        subtitle={joinDetails(
          formatRelativeDay(getSessionDay(session), today),
          session.logbookId !== null && t("common:session.imported"),
        )}
        value={formatMeters(session.distanceM, session.distanceEstimated)}
        valueCaption={joinQuantity(getMetricQuantity("pace", getAveragePaceSeconds(session)))}
        hasChevron={false}
        onPress={() =>
          setSessionIds(
            isPicked ? sessionIds.filter((id) => id !== session.id) : [...sessionIds, session.id],
          )
        }
      />
    );
  }

  const footer = (
    <>
      <AppText variant="small" color="textMuted" align="center" aria-live="polite">
        {t(isFull ? "compare.picker.full" : "compare.picker.hint")}
      </AppText>
      <Button
        label={
          hasEnough
            ? t("compare.picker.confirm", { sessionCount: sessionIds.length })
            : t("compare.title")
        }
        size="large"
        disabled={!hasEnough}
        onPress={() => navigation.popTo("Compare", { sessionIds })}
      />
    </>
  );

  return (
    <Screen
      title={t("compare.picker.title")}
      onClose={navigation.goBack}
      layout="bare"
      footer={footer}
    >
      {sessions === null ? (
        <HistoryLoadingState />
      ) : (
        <FlatList
          data={sessions}
          extraData={sessionIds}
          renderItem={({ item }) => renderSession(item)}
          ItemSeparatorComponent={InsetDivider}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={LIST_WINDOW_SIZE}
          testID="session-picker"
        />
      )}
    </Screen>
  );
}
