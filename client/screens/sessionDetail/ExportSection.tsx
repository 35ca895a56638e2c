import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExportRow } from "@/components/ExportRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import type { Session } from "@/domain/session/session";
import { useAppStore } from "@/hooks/useAppStore";

/** For a session that has a timeline. */
export function ExportSection({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation("data");
  const exportSession = useAppStore("data", (state) => state.exportSession);
  return (
    <>
      <SectionLabel label={t("export.section")} />
      <RowGroup>
        <ExportRow kind="fit" onPress={() => exportSession(session, "fit")} />
        <ExportRow kind="csv" onPress={() => exportSession(session, "csv")} />
      </RowGroup>
    </>
  );
}
