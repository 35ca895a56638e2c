import { render } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { I18nextProvider } from "react-i18next";

import { AppContext } from "@/hooks/useAppContext";
import { i18n } from "@/locales/i18n";
import { createStores, type Stores } from "@/stores/stores";
import { FontScaleProvider } from "@/theme/FontScaleProvider";

import { createFakePhone } from "../fakePhone";

/** Renders `element` without the navigator, with real stores that have loaded nothing. */
export function renderComponent(element: ReactElement, phone = createFakePhone()): Stores {
  const services = phone.startProcess();
  const stores = createStores(services);
  render(
    <AppContext value={{ services, stores }}>
      <I18nextProvider i18n={i18n}>
        <FontScaleProvider>{element}</FontScaleProvider>
      </I18nextProvider>
    </AppContext>,
  );
  return stores;
}
