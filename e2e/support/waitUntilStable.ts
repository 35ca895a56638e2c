import type { Page } from "@playwright/test";

/** More than the frames between two steps of a deferred render or of a layout measurement. */
const STABLE_FRAME_COUNT = 12;

/** Resolves when the DOM has stopped changing and only looping animations are running. */
export function waitUntilStable(page: Page): Promise<void> {
  return page.evaluate(async (requiredFrameCount) => {
    let stableFrameCount = 0;
    const observer = new MutationObserver((mutations) => {
      const hasChanged = mutations.some(
        ({ target }) => (target as HTMLElement).dataset?.testid !== "looping-animation",
      );
      if (hasChanged) stableFrameCount = 0;
    });
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const isAnimating = document
        .getAnimations()
        .some(
          ({ playState, effect }) =>
            playState === "running" && effect?.getTiming().iterations !== Infinity,
        );
      stableFrameCount = isAnimating ? 0 : stableFrameCount + 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}
