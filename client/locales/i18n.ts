import { createInstance } from "i18next";

import { englishResources } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof englishResources;
  }
}

/** Components use `useTranslation`; stores call `i18n.t` for toasts and spoken text. */
export const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: englishResources },
  defaultNS: "common",
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});
