import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "../ConfirmationSheet";
import type { WatchOffer } from "./useWatchOffer";

export function WatchOfferSheet({ offer }: { offer: WatchOffer }): ReactElement {
  const { t } = useTranslation(["watch", "monitor"]);
  return (
    <ConfirmationSheet
      visible={offer.isOpen}
      title={t("offer.title")}
      message={t("offer.message", { failure: t(`monitor:failure.${offer.failure}`) })}
      confirmLabel={t("offer.confirm")}
      confirmVariant="primary"
      onConfirm={offer.acceptOffer}
      onCancel={offer.closeOffer}
    />
  );
}
