import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { StepNumber } from "@/components/workouts/StepNumber";
import { parseStep, parseWorkout, type StepValues } from "@/components/workouts/workoutForm";
import { formatStepDetails, formatStepTitle } from "@/format/workouts";
import { sizes, spacing } from "@/theme/metrics";

import { StepFields } from "./StepFields";

interface ClosedStepCardProps {
  index: number;
  stepCount: number;
  values: StepValues;
  onOpen: () => void;
}

export function ClosedStepCard({
  index,
  stepCount,
  values,
  onOpen,
}: ClosedStepCardProps): ReactElement {
  const { t } = useTranslation("workouts");
  const step = parseStep(values);
  const isValid = parseWorkout({ name: "", steps: [values] }).success;
  const details = formatStepDetails(step, index === stepCount - 1) || undefined;
  return (
    <Card padded={false}>
      <ListRow
        leading={<StepNumber number={index + 1} />}
        title={isValid ? formatStepTitle(step) : t("editor.invalidStep")}
        titleColor={isValid ? "textPrimary" : "danger"}
        subtitle={isValid ? details : undefined}
        trailing={<Icon name="edit-2" color="textSubtle" />}
        hasChevron={false}
        accessibilityHint={t("editor.openStep", { number: index + 1 })}
        onPress={onOpen}
      />
    </Card>
  );
}

interface OpenStepCardProps {
  index: number;
  stepCount: number;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
}

export function OpenStepCard({
  index,
  stepCount,
  onMove,
  onRemove,
}: OpenStepCardProps): ReactElement {
  const { t } = useTranslation("workouts");
  return (
    <Card padded={false}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {t("editor.step", { number: index + 1 })}
        </AppText>
        {stepCount > 1 && (
          <>
            <IconButton
              icon="arrow-up"
              label={t("editor.moveUp")}
              disabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={t("editor.moveDown")}
              disabled={index === stepCount - 1}
              onPress={() => onMove(index + 1)}
            />
            <IconButton
              icon="trash-2"
              label={t("editor.remove")}
              color="danger"
              onPress={onRemove}
            />
          </>
        )}
      </View>
      <StepFields index={index} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.row,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
});
