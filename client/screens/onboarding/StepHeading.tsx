import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}
