import { awaitAction, type Simulation } from "./simulation";

export interface StepInput {
  /** Selects among the step's variants and targets. */
  variant: number;
  isDoubleTap: boolean;
}

/** An action of the athlete, or a fault. */
export interface Step {
  name: string;
  /** The step's frequency relative to the other enabled steps. */
  weight: number;
  /** Whether the screens offer the action. The default is true. */
  isEnabled?(simulation: Simulation): boolean;
  run(simulation: Simulation, input: StepInput): Promise<unknown> | void;
}

export type Outcome = "confirmed" | "failed" | "crashed";

export function selectItem<Item>(items: readonly Item[], variant: number): Item {
  const item = items[variant % items.length];
  if (item === undefined) throw new Error("items is empty");
  return item;
}

/**
 * Runs `action` in the foreground, twice at once for a double tap. Throws when it resolves to false
 * without an error message.
 */
export async function tapButton(
  simulation: Simulation,
  { isDoubleTap }: Pick<StepInput, "isDoubleTap">,
  action: () => Promise<boolean | void> | void,
): Promise<Outcome> {
  const { model, phone } = simulation;
  const previousMessageCount = model.errorMessageCount;
  phone.lifecycle.setForeground(true);
  const taps = isDoubleTap ? [action(), action()] : [action()];
  const results = await awaitAction(simulation, Promise.all(taps));
  if (results === "crashed") return "crashed";
  if (results.some((result) => result !== false)) return "confirmed";
  if (model.errorMessageCount === previousMessageCount) {
    throw new Error("The action failed without an error message");
  }
  return "failed";
}
