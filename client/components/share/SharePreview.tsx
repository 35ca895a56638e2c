import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSharing } from "@/hooks/useSharing";
import { radii, spacing } from "@/theme/metrics";
import { didResolve } from "@/utils/didResolve";

import { Banner } from "../Banner";
import { Button } from "../Button";
import { IconButton } from "../IconButton";
import { ShareCard } from "./ShareCard";
import type { ShareCardContent } from "./shareCardContent";

interface SharePreviewProps {
  cards: ShareCardContent[];
  onClose: () => void;
}

export function SharePreview({ cards, onClose }: SharePreviewProps): ReactElement | null {
  const { t } = useTranslation(["share", "common"]);
  const sharing = useSharing();
  const cardRef = useRef<View>(null);
  const [pageOffset, setPageOffset] = useState(0);
  const [status, setStatus] = useState<"idle" | "sharing" | "failed">("idle");
  const card = cards.at(pageOffset % cards.length);
  if (!card) return null;

  async function shareCard(title: string): Promise<void> {
    setStatus("sharing");
    setStatus((await didResolve(sharing.shareImage(cardRef, title))) ? "idle" : "failed");
  }

  const pageButtonProps = {
    variant: "outline",
    size: "large",
    disabled: status === "sharing",
  } as const;
  return (
    <>
      {status === "failed" && <Banner tone="error" message={t("failed")} />}
      {/* The corners are rounded outside the card, so the image has no transparent pixels. */}
      <View style={styles.frame}>
        <ShareCard ref={cardRef} content={card} />
      </View>
      <View style={styles.actions}>
        {cards.length > 1 && (
          <IconButton
            icon="chevron-left"
            label={t("previous")}
            onPress={() => setPageOffset(pageOffset - 1)}
            {...pageButtonProps}
          />
        )}
        <Button
          label={t(status === "failed" ? "common:actions.retry" : "common:actions.share")}
          icon="share"
          size="large"
          loading={status === "sharing"}
          onPress={() => void shareCard(card.title)}
          style={styles.shareButton}
        />
        {cards.length > 1 && (
          <IconButton
            icon="chevron-right"
            label={t("next")}
            onPress={() => setPageOffset(pageOffset + 1)}
            {...pageButtonProps}
          />
        )}
      </View>
      <Button label={t("common:actions.close")} variant="text" size="small" onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: radii.tile },
  actions: { flexDirection: "row", gap: spacing.md },
  shareButton: { flex: 1 },
});
