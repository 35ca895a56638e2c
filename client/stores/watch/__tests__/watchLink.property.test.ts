import fc from "fast-check";
import { expect, test } from "vitest";

import { skiFor } from "@test/stores/recordingActions";
import { launchWatchPhone } from "@test/stores/watchActions";

/** Each entry is the fate of one transmission: no delay drops it, and several repeat it. */
const deliveriesArbitrary = fc.array(
  fc.array(fc.oneof(fc.integer({ min: 0, max: 300 }), fc.integer({ min: 0, max: 20_000 })), {
    maxLength: 3,
  }),
  { minLength: 10, maxLength: 60 },
);

const DISTURBANCES = {
  closeApp: (app) => app.phone.terminateProcess(),
  restartApp: async (app) => Object.assign(app, await launchWatchPhone(app.phone)),
  leaveRange: (app) => app.phone.watch.setInRange(false),
  enterRange: (app) => app.phone.watch.setInRange(true),
  pauseOnPhone: (app) => app.recording.getState().pause(),
  resumeOnPhone: (app) => void app.recording.getState().resume(),
  stopOnPhone: (app) => app.recording.getState().stop(),
  pauseOnWatch: (app) => app.phone.watch.pressCommand("pause"),
  resumeOnWatch: (app) => app.phone.watch.pressCommand("resume"),
};

function createStepsArbitrary(names) {
  const step = fc.record({
    name: fc.constantFrom(...names),
    seconds: fc.integer({ min: 0, max: 8 }),
  });
  return fc.array(step, { maxLength: 6 });
}

const linkStepsArbitrary = createStepsArbitrary([
  "closeApp",
  "restartApp",
  "leaveRange",
  "enterRange",
]);
const allStepsArbitrary = createStepsArbitrary(Object.keys(DISTURBANCES));

async function runSteps(app, steps) {
  for (const { name, seconds } of steps) {
    await DISTURBANCES[name](app);
    await app.phone.clock.advanceTime(seconds * 1_000);
  }
}

/** Skis for long enough to save, over a link that follows `deliveries` in a cycle. */
async function skiOverFaultyLink(deliveries, earlySteps, lateSteps) {
  const app = await launchWatchPhone();
  let transmissionCount = 0;
  app.phone.watch.setDeliveryPolicy(() => deliveries[transmissionCount++ % deliveries.length]);
  app.phone.watch.pressStart();
  await runSteps(app, earlySteps);
  await skiFor(app.phone, 70);
  await runSteps(app, lateSteps);
  return app;
}

/** Restores the link, launches the app if `steps` left it closed, and awaits late messages. */
async function restoreLink(app, steps) {
  app.phone.watch.setDeliveryPolicy(() => [100]);
  app.phone.watch.setInRange(true);
  if (steps.findLast(({ name }) => name.endsWith("App"))?.name === "closeApp") {
    await DISTURBANCES.restartApp(app);
  }
  await app.phone.clock.advanceTime(55_000);
}

const PARAMETERS = { seed: 20_270_114, numRuns: 60 };

test("both devices agree on the state once a faulty link recovers", async () => {
  await fc.assert(
    fc.asyncProperty(
      deliveriesArbitrary,
      linkStepsArbitrary,
      createStepsArbitrary(Object.keys(DISTURBANCES).filter((name) => name !== "stopOnPhone")),
      async (deliveries, earlySteps, lateSteps) => {
        const app = await skiOverFaultyLink(deliveries, earlySteps, lateSteps);
        app.phone.athlete.stopSkiing();
        await restoreLink(app, [...earlySteps, ...lateSteps]);

        const { state, strokes } = app.phone.watch.getScreen().stats;
        expect(app.recording.getState().live).toMatchObject({ state, strokes, isLinkLost: false });
      },
    ),
    PARAMETERS,
  );
});

test("exactly one complete session is stored despite a faulty link and restarts", async () => {
  await fc.assert(
    fc.asyncProperty(
      deliveriesArbitrary,
      linkStepsArbitrary,
      allStepsArbitrary,
      linkStepsArbitrary,
      async (deliveries, earlySteps, lateSteps, finalSteps) => {
        const app = await skiOverFaultyLink(deliveries, earlySteps, lateSteps);
        app.phone.watch.pressCommand("stop");
        app.phone.athlete.stopSkiing();
        await runSteps(app, finalSteps);
        await restoreLink(app, [...earlySteps, ...lateSteps, ...finalSteps]);
        await app.recording.getState().save();
        await app.phone.clock.advanceTime(1_000);

        const { phone, history, recording } = await launchWatchPhone(app.phone);
        const { kind, syncState, stats } = phone.watch.getScreen();
        expect([kind, syncState, recording.getState().sessionState]).toEqual([
          "done",
          "synced",
          "idle",
        ]);
        expect(history.getState().sessions).toMatchObject([
          {
            strokes: stats.strokes,
            movingSeconds: Math.floor(stats.movingSeconds),
            distanceM: expect.closeTo(stats.distanceM, 2),
          },
        ]);
        expect(phone.watch.transport.files.size).toBe(0);
      },
    ),
    PARAMETERS,
  );
});
