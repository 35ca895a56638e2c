import { z } from "zod";

import type { MonitorService } from "@/services/monitor/monitorService";
import type { AppStorage } from "@/services/storage/appStorage";
import { createStoredValue } from "@/services/storage/storedValue";
import { didResolve } from "@/utils/didResolve";

import type { CandidateVerifier } from "./pairingStore";

export function createSkiErgVerifier(
  monitor: MonitorService,
  storage: AppStorage,
): CandidateVerifier {
  const confirmedSkiErgIds = createStoredValue<string[]>(storage, {
    key: "confirmedSkiErgIds",
    version: 1,
    schema: z.array(z.string()),
    defaultValue: [],
  });

  return {
    async verifyCandidate(deviceId) {
      const machineKind = await monitor.identifyMachine();
      if (machineKind === "bike") return "bike";
      if (machineKind === "other") return "unsupportedMachine";
      if (machineKind !== "rower") return "accepted";
      // Some ski ergs report a rower after a firmware update.
      const isConfirmed = (await confirmedSkiErgIds.readOrDefault()).includes(deviceId);
      return isConfirmed ? "accepted" : "needsConfirmation";
    },
    async addConfirmation(deviceId) {
      // After a failed write the question is only asked again.
      await didResolve(confirmedSkiErgIds.update((ids) => [...ids, deviceId]));
    },
    clearConfirmations: confirmedSkiErgIds.remove,
  };
}
