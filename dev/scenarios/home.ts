import { millisecondsInHour } from "date-fns/constants";

import { recordSession, type SessionScript } from "@test/builders/recordSession";
import type { FakePhone } from "@test/fakePhone";
import { launchStores } from "@test/stores/launchStores";
import { storeSessions } from "@test/stores/seedStorage";

import type { ScenarioMap } from "./scenario";

async function addSessions(
  phone: FakePhone,
  scripts: (SessionScript & { hoursAgo: number })[],
): Promise<void> {
  const records = scripts.map(({ hoursAgo, ...script }) =>
    recordSession({
      id: `home-${hoursAgo}`,
      startedAt: new Date(phone.clock.getEpochMs() - hoursAgo * millisecondsInHour).toISOString(),
      utcOffsetMinutes: phone.clock.getUtcOffsetMinutes(),
      ...script,
    }),
  );
  await storeSessions(phone, records);
}

export const homeScenarios: ScenarioMap = {
  firstWeek: {
    description: "Four sessions in the last four days",
    setUpPhone: (phone) =>
      addSessions(phone, [
        { hoursAgo: 72, distanceM: 6200, paceSeconds: 134, title: "Steady state" },
        { hoursAgo: 12.5, distanceM: 5000, paceSeconds: 139 },
        { hoursAgo: 0.5, distanceM: 1250, paceSeconds: 145.6, title: "Warm-up" },
        { hoursAgo: 0.3, distanceM: 2000, paceSeconds: 118.1, title: "2k test" },
      ]),
  },
  longWatchSession: {
    description: "An estimated marathon with a long title",
    setUpPhone: (phone) =>
      addSessions(phone, [
        {
          hoursAgo: 4,
          distanceM: 42_195,
          paceSeconds: 150,
          source: "watch",
          title: "Vasaloppet preparation: the long Thursday marathon in the garage",
        },
      ]),
  },
  imperial: {
    description: "Imperial units",
    async setUpPhone(phone) {
      const { settings } = await launchStores(phone);
      await settings.getState().updateSettings({ units: "imperial" });
    },
  },
};
