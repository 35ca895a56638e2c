import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import type { IconName } from "@/components/Icon";
import { Screen } from "@/components/Screen";
import type { TransferTask } from "@/stores/data/transfer";

interface TransferLayoutProps {
  task: TransferTask;
  action?: { label: string; onPress: () => void; icon?: IconName; loading?: boolean };
  /** The label of the button that leaves the screen. */
  closeLabel: "cancel" | "close" | "done";
  children: ReactNode;
}

export function TransferLayout({
  task,
  action,
  closeLabel,
  children,
}: TransferLayoutProps): ReactElement {
  const { t } = useTranslation(["data", "common"]);
  const navigation = useNavigation();
  return (
    <Screen
      title={t(`transfer.titles.${task}`)}
      onBack={navigation.goBack}
      testID="data-transfer-screen"
      footer={
        <>
          {action && <Button {...action} size="large" />}
          <Button
            label={t(`common:actions.${closeLabel}`)}
            variant={action ? "text" : "outline"}
            size={action ? "small" : "large"}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
