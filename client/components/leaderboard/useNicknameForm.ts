import { useState } from "react";
import { useForm, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAppContext } from "@/hooks/useAppContext";
import { findNicknameError, MAX_NICKNAME_LENGTH, MIN_NICKNAME_LENGTH } from "@shared/nickname";

export interface NicknameForm {
  control: Control<{ nickname: string }>;
  isSubmitting: boolean;
  setNickname(nickname: string): void;
  suggestNickname(): void;
  /** Joins the leaderboards, or changes the nickname. */
  submitForm(): void;
}

/** Starts with the athlete's nickname, or else a generated one. */
export function useNicknameForm(onSaved?: () => void): NicknameForm {
  const { t } = useTranslation("leaderboards");
  const { leaderboard } = useAppContext().stores;
  const { nickname: savedNickname, suggestNickname, saveNickname } = leaderboard.getState();
  const [defaultValues] = useState(() => ({ nickname: savedNickname ?? suggestNickname() }));
  const { control, handleSubmit, setError, reset, formState } = useForm({ defaultValues });

  async function submitValues({ nickname }: typeof defaultValues): Promise<void> {
    const result = findNicknameError(nickname) ?? (await saveNickname(nickname));
    if (result === "saved") return onSaved?.();
    if (result === "storageFailed") return;
    const limits = { minimum: MIN_NICKNAME_LENGTH, maximum: MAX_NICKNAME_LENGTH };
    setError("nickname", { message: t(`nickname.errors.${result}`, limits) });
  }

  return {
    control,
    isSubmitting: formState.isSubmitting,
    setNickname: (nickname) => reset({ nickname }),
    suggestNickname: () => reset({ nickname: suggestNickname() }),
    submitForm: () => void handleSubmit(submitValues)(),
  };
}
