import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { parseChallengeCode } from "@/domain/leaderboard/challenges";
import { useAppStore } from "@/hooks/useAppStore";
import { useSystemLinks } from "@/hooks/useSystemLinks";

import type { RootStackParamList } from "./routes";

const PRIVACY_URL = "staka://privacy";

/**
 * Opens the screens that have a `staka://` link. Any other link only opens the app. An invitation
 * is held until onboarding has ended.
 */
export function useLinkRouting(
  navigation: NavigationContainerRef<RootStackParamList>,
  isNavigationReady: boolean,
): void {
  const links = useSystemLinks();
  const isOnboarded = useAppStore("settings", (state) => state.settings.onboarded);
  // A new object for each link, so that the same link opens a second time.
  const [invitation, setInvitation] = useState<{ code: string } | null>(null);

  useEffect(() => {
    if (!isNavigationReady) return undefined;

    function routeUrl(url: string | null): void {
      if (url === PRIVACY_URL) navigation.navigate("Privacy");
      const code = parseChallengeCode(url ?? "");
      if (code !== null) setInvitation({ code });
    }

    void links.getInitialUrl().then(routeUrl);
    return links.onUrl(routeUrl);
  }, [isNavigationReady, links, navigation]);

  useEffect(() => {
    if (invitation && isOnboarded) navigation.navigate("JoinChallenge", invitation);
  }, [invitation, isOnboarded, navigation]);
}
