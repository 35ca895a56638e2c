import { useState, type ComponentProps, type ReactElement } from "react";

import { BottomSheet } from "../BottomSheet";
import { IconButton } from "../IconButton";
import type { ShareCardContent } from "./shareCardContent";
import { SharePreview } from "./SharePreview";

interface ShareButtonProps extends Omit<ComponentProps<typeof IconButton>, "icon" | "onPress"> {
  /** Called on each press. With several cards, the preview pages through them. */
  buildCards: () => ShareCardContent[];
}

/** An icon button that opens the preview of a share card. */
export function ShareButton({ buildCards, ...buttonProps }: ShareButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  // Empty until the first press, so that a list of buttons mounts no sheets. Kept after closing,
  // for the sheet's exit animation.
  const [cards, setCards] = useState<ShareCardContent[]>([]);

  function openPreview(): void {
    setCards(buildCards());
    setIsOpen(true);
  }

  return (
    <>
      <IconButton icon="share" onPress={openPreview} {...buttonProps} />
      {cards.length > 0 && (
        <BottomSheet visible={isOpen} label={buttonProps.label} onClose={() => setIsOpen(false)}>
          <SharePreview cards={cards} onClose={() => setIsOpen(false)} />
        </BottomSheet>
      )}
    </>
  );
}
