import { useState, type ReactElement } from "react";

import { createChallengeLink } from "@/domain/leaderboard/challenges";

import {
  PanelButton,
  PanelChoice,
  PanelRow,
  PanelSection,
  PanelSwitch,
  PanelText,
  type ControlsProps,
} from "./panelParts";
import {
  DEFAULT_CONTROLS,
  FAILURE_MODES,
  RIVAL_CHALLENGE_CODE,
  RIVAL_NICKNAME,
  type StandInControls,
} from "../server/controls";

/** The last exceeds the app's timeout. */
const LATENCIES_MS = [0, 2_000, 10_000];
const SHOWN_REQUEST_COUNT = 3;

export function LeaderboardControls({ phone }: ControlsProps): ReactElement {
  const { network, server, links } = phone;
  const [controls, setControls] = useState(DEFAULT_CONTROLS);
  const [hasFailed, setHasFailed] = useState(false);

  async function updateControls(changes: Partial<StandInControls>): Promise<void> {
    const response = await fetch(`${server.getBaseUrl()}/controls`, {
      method: "PATCH",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(changes),
    }).catch(() => null);
    setHasFailed(!response?.ok);
    if (response?.ok) setControls(await response.json());
  }

  return (
    <PanelSection title="Network and leaderboards">
      <PanelSwitch
        label="Airplane mode"
        value={!network.isOnline()}
        onChange={network.setAirplaneMode}
      />
      <PanelChoice
        label="Latency, ms"
        options={LATENCIES_MS}
        value={controls.latencyMs}
        onChange={(latencyMs) => void updateControls({ latencyMs })}
      />
      <PanelChoice
        label="Failure"
        options={FAILURE_MODES}
        value={controls.failureMode}
        onChange={(failureMode) => void updateControls({ failureMode })}
      />
      {hasFailed && <PanelText>The stand-in server is not running.</PanelText>}
      <PanelRow>
        <PanelButton
          label={`Open the invitation from ${RIVAL_NICKNAME} (${RIVAL_CHALLENGE_CODE})`}
          onPress={() => links.receiveUrl(createChallengeLink(RIVAL_CHALLENGE_CODE))}
        />
      </PanelRow>
      <PanelText>Requests: {server.requests.length}</PanelText>
      {server.requests.slice(-SHOWN_REQUEST_COUNT).map((request, index) => (
        <PanelText key={index}>{request}</PanelText>
      ))}
    </PanelSection>
  );
}
