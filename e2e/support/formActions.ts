import type { Locator, Page } from "@playwright/test";

/** An open sheet can repeat an option of the screen beneath it, and comes last in the page. */
export async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole("radio", { name, exact: true }).last().click();
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true });
}

/** `text` is minutes and seconds, such as "1:30". */
export async function fillDuration(page: Page, label: string, text: string): Promise<void> {
  const [minutes = "", seconds = ""] = text.split(":");
  await getField(page, `${label}, minutes`).fill(minutes);
  await getField(page, `${label}, seconds`).fill(seconds);
}
