import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";

import { useSystemLinks } from "@/hooks/useSystemLinks";

import type { RootStackParamList } from "./routes";

const PRIVACY_URL = "staka://privacy";

/** Opens the screens that have a `staka://` link. Any other link only opens the app. */
export function useLinkRouting(
  navigation: NavigationContainerRef<RootStackParamList>,
  isNavigationReady: boolean,
): void {
  const links = useSystemLinks();

  useEffect(() => {
    if (!isNavigationReady) return undefined;

    function routeUrl(url: string | null): void {
      if (url === PRIVACY_URL) navigation.navigate("Privacy");
    }

    void links.getInitialUrl().then(routeUrl);
    return links.onUrl(routeUrl);
  }, [isNavigationReady, links, navigation]);
}
