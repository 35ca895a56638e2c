import { useTranslation } from "react-i18next";

import { canWriteWorkouts, type HealthAccess } from "@/domain/health/healthAccess";
import { useAppStore } from "@/hooks/useAppStore";

type HealthStatusKind = HealthAccess | "syncFailed";

export interface HealthStatus {
  kind: HealthStatusKind;
  /** "Apple Health" or "Health Connect". */
  name: string;
  label: string;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

const ACTIONS = {
  granted: { labelKey: "open", method: "openSettings" },
  partial: { labelKey: "open", method: "openSettings" },
  denied: { labelKey: "open", method: "openSettings" },
  undetermined: { labelKey: "connect", method: "requestAccess" },
  installRequired: { labelKey: "install", method: "openSettings" },
  unavailable: null,
  syncFailed: { labelKey: "retry", method: "synchronize" },
} as const satisfies Record<HealthStatusKind, unknown>;

/** The state of the health store in the athlete's words, with the action that improves it. */
export function useHealthStatus(): HealthStatus {
  const { t } = useTranslation("health");
  const state = useAppStore("health", (healthState) => healthState);
  const access = state.access ?? "undetermined";
  const kind = state.hasSyncFailed && canWriteWorkouts(access) ? "syncFailed" : access;
  const name = t(`providers.${state.provider}`);
  const sentences: string[] = [t(`statuses.${kind}.message`, { name })];
  if (kind === "denied" || kind === "partial") {
    sentences.push(t(`permissionSteps.${state.provider}`));
  }
  const action = ACTIONS[kind];

  return {
    kind,
    name,
    label: t(`statuses.${kind}.label`),
    title: t(`statuses.${kind}.title`, { name }),
    message: sentences.join(" "),
    action: action
      ? {
          label: t(`actions.${action.labelKey}`, { name }),
          onPress: () => void state[action.method](),
        }
      : undefined,
  };
}
