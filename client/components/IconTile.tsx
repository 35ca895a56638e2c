import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, sizes } from "@/theme/metrics";
import type { ColorToken } from "@/theme/palettes";
import { useTheme } from "@/theme/useTheme";

import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  color?: ColorToken;
  fill?: ColorToken;
}

export function IconTile({ icon, color, fill = "controlFill" }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.tile,
    alignItems: "center",
    justifyContent: "center",
  },
});
