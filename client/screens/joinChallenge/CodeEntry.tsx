import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import type { ScreenHeaderProps } from "@/components/ScreenHeader";
import { TextField } from "@/components/TextField";
import { parseChallengeCode } from "@/domain/leaderboard/challenges";

export function CodeEntry(props: {
  header: ScreenHeaderProps;
  initialCode: string;
  onSubmit: (code: string) => void;
}): ReactElement {
  const { t } = useTranslation("challenges");
  const codeSchema = z
    .string()
    .transform(parseChallengeCode)
    .pipe(z.string(t("join.invalid")));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ code: codeSchema })),
    defaultValues: { code: props.initialCode },
  });

  function submitForm(): void {
    void handleSubmit(({ code }) => props.onSubmit(code))();
  }

  return (
    <Screen
      {...props.header}
      footer={<Button label={t("join.find")} size="large" onPress={submitForm} />}
    >
      <TextField
        control={control}
        name="code"
        label={t("code")}
        hint={t("join.hint")}
        variant="numberMedium"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
