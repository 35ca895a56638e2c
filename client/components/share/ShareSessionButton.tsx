import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Session } from "@/domain/session/session";

import { ShareButton } from "./ShareButton";
import { buildSessionCard } from "./shareCardContent";

interface ShareSessionButtonProps extends Pick<
  ComponentProps<typeof ShareButton>,
  "variant" | "size"
> {
  session: Session;
}

export function ShareSessionButton({
  session,
  ...buttonProps
}: ShareSessionButtonProps): ReactElement {
  const { t } = useTranslation("share");
  return (
    <ShareButton
      label={t("open.session")}
      buildCards={() => [buildSessionCard(session)]}
      {...buttonProps}
    />
  );
}
