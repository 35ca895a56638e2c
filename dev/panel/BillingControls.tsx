import type { ReactElement } from "react";

import { PLANS } from "@/domain/entitlement/plans";

import {
  PanelButton,
  PanelChoice,
  PanelSection,
  PanelSwitch,
  type ControlsProps,
} from "./panelParts";
import { BILLING_FAULTS, SCRIPTED_OUTCOMES } from "../billing/fakeBillingService";

export function BillingControls({ phone: { billing } }: ControlsProps): ReactElement {
  const state = billing.getState();
  return (
    <PanelSection title="Billing">
      <PanelChoice
        label="Subscription"
        options={["none", ...PLANS] as const}
        value={state.activePlan ?? "none"}
        onChange={(plan) => billing.changeSubscription(plan === "none" ? null : plan)}
      />
      <PanelChoice
        label="Next purchase"
        options={SCRIPTED_OUTCOMES}
        value={state.outcome}
        onChange={(outcome) => billing.setState({ outcome })}
      />
      <PanelChoice
        label="Fault"
        options={BILLING_FAULTS}
        value={state.fault}
        onChange={(fault) => billing.setState({ fault })}
      />
      <PanelSwitch
        label="A subscription can be restored"
        value={state.restorablePlan !== null}
        onChange={(isOn) => billing.setState({ restorablePlan: isOn ? "yearly" : null })}
      />
      {state.pendingPlan && (
        <PanelButton
          label="Approve the pending purchase"
          onPress={() => billing.changeSubscription(state.pendingPlan)}
        />
      )}
    </PanelSection>
  );
}
