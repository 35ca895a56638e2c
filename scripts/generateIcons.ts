import { chromium } from "@playwright/test";

import { LOGO_GEOMETRY } from "@/components/art/logoGeometry";
import { DARK_PALETTE } from "@/theme/palettes";

import { findChromiumPath } from "../e2e/support/chromium";

interface IconSpec {
  /** The logo's width as a fraction of the image's. */
  logoScale: number;
  logoColor: string;
  /** A CSS background, or null for a transparent image. */
  background: string | null;
}

const IMAGE_SIZE_PX = 1024;
const OUTPUT_DIRECTORY = "assets/images";

const { accent, cardAccentTint, backgroundTop, backgroundBottom } = DARK_PALETTE;
const GRADIENT = `linear-gradient(150deg, ${cardAccentTint}, ${backgroundTop} 45%, ${backgroundBottom})`;

// Android masks an adaptive icon to a circle of 61% of its width, and watchOS to a full circle.
const ICON_SPECS: Record<string, IconSpec> = {
  icon: { logoScale: 0.6, logoColor: accent, background: GRADIENT },
  "adaptive-icon": { logoScale: 0.42, logoColor: accent, background: null },
  "adaptive-icon-monochrome": { logoScale: 0.42, logoColor: "white", background: null },
  "splash-icon": { logoScale: 0.66, logoColor: accent, background: null },
  "watch-icon": { logoScale: 0.54, logoColor: accent, background: GRADIENT },
};

function buildIconHtml({ logoScale, logoColor, background }: IconSpec): string {
  const { viewBox, strokes } = LOGO_GEOMETRY;
  const paths = strokes.map(({ path, width }) => `<path d="${path}" stroke-width="${width}"/>`);
  return `
    <body style="margin: 0; height: ${IMAGE_SIZE_PX}px; display: grid; place-items: center;
      background: ${background ?? "none"}">
      <svg width="${IMAGE_SIZE_PX * logoScale}" viewBox="${viewBox}" stroke="${logoColor}"
        stroke-linecap="round">
        ${paths.join("")}
      </svg>
    </body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage({
      viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
    });
    for (const [name, spec] of Object.entries(ICON_SPECS)) {
      const outputPath = `${OUTPUT_DIRECTORY}/${name}.png`;
      await page.setContent(buildIconHtml(spec));
      await page.screenshot({ path: outputPath, omitBackground: spec.background === null });
      console.log(`Wrote ${outputPath}`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
