import { useFocusEffect } from "@react-navigation/native";
import { useCallback, type ReactElement } from "react";

import { useHasSubscription } from "@/hooks/useHasSubscription";
import type { RootScreenProps } from "@/navigation/routes";

import { Paywall } from "./Paywall";

/** Closes itself once Pro is unlocked, which also keeps a subscriber from buying a second plan. */
export function PaywallScreen({ navigation }: RootScreenProps<"Paywall">): ReactElement {
  const hasSubscription = useHasSubscription();
  useFocusEffect(
    useCallback(() => {
      if (hasSubscription) navigation.goBack();
    }, [hasSubscription, navigation]),
  );
  return <Paywall />;
}
