import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { LoadingState } from "@/components/LoadingState";
import type { Session } from "@/domain/session/session";
import type { TimelineResult } from "@/hooks/useTimeline";

interface MissingTimelineNoticeProps {
  session: Session;
  result: Exclude<TimelineResult, { status: "loaded" }>;
}

export function MissingTimelineNotice({
  session,
  result,
}: MissingTimelineNoticeProps): ReactElement {
  const { t } = useTranslation(["history", "common"]);

  if (session.logbookId !== null) {
    return (
      <Banner
        tone="info"
        icon="download"
        title={t("detail.importedNotice.title")}
        message={t("detail.importedNotice.message")}
      />
    );
  }
  switch (result.status) {
    case "loading":
      return <LoadingState label={t("detail.loadingSplits")} />;
    case "absent":
      return (
        <Banner
          tone="warning"
          title={t("detail.damaged.title")}
          message={t("detail.damaged.message")}
        />
      );
    case "failed":
      return (
        <Banner
          tone="error"
          title={t("detail.readFailed.title")}
          message={t("detail.readFailed.message")}
          action={{ label: t("common:actions.retry"), onPress: result.retry }}
        />
      );
  }
}
