import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableOpacity } from "@/components/PressableOpacity";
import { createStylesHook } from "@/theme/createStylesHook";
import { spacing } from "@/theme/metrics";

interface DeleteActionProps {
  /** The row's offset: 0 when closed, negative when swiped. */
  translationX: SharedValue<number>;
  isRevealed: boolean;
  onPress: () => void;
}

const ACTION_WIDTH = 88;

/** Moves with the row, which is transparent and would show an action that lay beneath it. */
export function DeleteAction({
  translationX,
  isRevealed,
  onPress,
}: DeleteActionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translationX.get() + ACTION_WIDTH }],
  }));

  return (
    <Animated.View style={[styles.action, slideStyle]}>
      {isRevealed && (
        <PressableOpacity aria-label={t("actions.delete")} onPress={onPress} style={styles.button}>
          <Icon name="trash-2" color="textInverse" />
          <AppText variant="smallStrong" color="textInverse">
            {t("actions.delete")}
          </AppText>
        </PressableOpacity>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  action: { width: ACTION_WIDTH, backgroundColor: colors.danger },
  button: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.xxs },
}));
