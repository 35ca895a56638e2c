import { useNavigation } from "@react-navigation/native";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { SessionRow } from "@/components/SessionRow";
import type { Session } from "@/domain/session/session";

import { DeleteAction } from "./DeleteAction";

interface SwipeableSessionRowProps {
  session: Session;
  isRecord: boolean;
  onDelete: (session: Session) => void;
}

/** A swipe to the left reveals Delete. Screen readers get it as an action of the row. */
export function SwipeableSessionRow({
  session,
  isRecord,
  onDelete,
}: SwipeableSessionRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function openSession(): void {
    // The release that ends a swipe is not a tap. Swipeable closes an open row on a tap by itself.
    if (!isSwiped) navigation.navigate("SessionDetail", { sessionId: session.id });
  }

  function requestDeletion(): void {
    swipeable.current?.close();
    onDelete(session);
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_, translationX) => (
        <DeleteAction translationX={translationX} isRevealed={isSwiped} onPress={requestDeletion} />
      )}
    >
      <SessionRow
        session={session}
        isRecord={isRecord}
        onPress={openSession}
        accessibilityActions={[{ name: "delete", label: t("actions.delete") }]}
        onAccessibilityAction={requestDeletion}
      />
    </Swipeable>
  );
}
