import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStylesHook } from "@/theme/createStylesHook";
import { radii, sizes, spacing } from "@/theme/metrics";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { PressableOpacity } from "./PressableOpacity";

const TAB_ICONS = {
  Home: "home",
  History: "calendar",
  Records: "award",
  Settings: "sliders",
} satisfies Record<string, IconName>;

type TabName = keyof typeof TAB_ICONS;

interface TabBarProps extends BottomTabBarProps {
  /** Shown above the tabs: the bar of a minimised session. */
  accessory?: ReactNode;
}

export function TabBar({ state, navigation, insets, accessory }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectTab(routeKey: string, name: TabName): void {
    // A list listens for this event to scroll to its top.
    const event = navigation.emit({ type: "tabPress", target: routeKey, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View style={styles.container}>
      {accessory}
      <View
        role="tablist"
        style={[styles.tabs, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
      >
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const isSelected = index === state.index;
          const color = isSelected ? "textPrimary" : "textSubtle";
          return (
            <PressableOpacity
              key={route.key}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => selectTab(route.key, name)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={TAB_ICONS[name]} size="large" color={color} />
              </View>
              <AppText variant="captionStrong" color={color} numberOfLines={1}>
                {t(`tabs.${name}`)}
              </AppText>
            </PressableOpacity>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { backgroundColor: colors.backgroundBottom },
  tabs: { flexDirection: "row", borderTopWidth: sizes.border, borderTopColor: colors.divider },
  tab: { flex: 1, alignItems: "center", gap: spacing.xxs, paddingTop: spacing.sm },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.capsule,
  },
  selectedIndicator: { backgroundColor: colors.controlFill },
}));
