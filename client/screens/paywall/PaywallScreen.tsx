import { useFocusEffect } from "@react-navigation/native";
import { useCallback, type ReactElement } from "react";

import { useIsPro } from "@/hooks/useIsPro";
import type { RootScreenProps } from "@/navigation/routes";

import { Paywall } from "./Paywall";

/** Closes itself once Pro is unlocked, which also keeps a subscriber from buying a second plan. */
export function PaywallScreen({ navigation }: RootScreenProps<"Paywall">): ReactElement {
  const isPro = useIsPro();
  useFocusEffect(
    useCallback(() => {
      if (isPro) navigation.goBack();
    }, [isPro, navigation]),
  );
  return <Paywall />;
}
