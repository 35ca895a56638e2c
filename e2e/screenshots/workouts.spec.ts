import { expect, test } from "../support/fixtures";
import { fillDuration, getField, selectOption } from "../support/formActions";
import { setStorageFault } from "../support/phoneActions";
import {
  openPairedApp,
  restFor,
  setEffort,
  skiAtPace,
  skiFor,
  startSession,
  stopSession,
} from "../support/sessionActions";
import { openEditor, openWorkout, startWorkout } from "../support/workoutActions";

test("the workout list and presets", async ({ app, captureScreen }) => {
  await app.openApp(["empty"], { speed: 0 });
  await setStorageFault(app, "unreadable");
  await app.getButton(/^Workouts/).click();
  await captureScreen("workouts-load-failed");
  await setStorageFault(app, "none");
  await app.getButton("Try again").click();
  await captureScreen("workouts");
  await app.getButton(/^Pyramid/).click();
  await captureScreen("workout-no-source");
  await app.getButton("Copy and edit").click();
  await captureScreen("workout-editor-steps");
});

test("the workout editor", async ({ app, page, captureScreen }) => {
  await openPairedApp(app);
  await openEditor(app);
  await captureScreen("workout-editor");
  await getField(page, "Distance").fill("20");
  await getField(page, "Repeats").fill("0");
  await selectOption(page, "Pace");
  await fillDuration(page, "Pace per 500 m", "0:30");
  await app.getButton("Save").click();
  await captureScreen("workout-editor-errors", { height: 1100 });
  await app.getButton("Close").click();
  await captureScreen("workout-editor-unsaved");
  await app.getButton("Keep editing").click();

  await getField(page, "Name").fill("Long Saturday intervals before the Vasaloppet training camp");
  await getField(page, "Distance").fill("1000");
  await getField(page, "Repeats").fill("100");
  await fillDuration(page, "Pace per 500 m", "2:05");
  await app.getButton("Save").click();
  await expect(app.getButton("Edit")).toBeVisible();
  await app.advanceTime(10_000);
  await captureScreen("workout-own");
  await app.getButton("Delete").click();
  await captureScreen("workout-delete");
  await app.getButton("Cancel").click();
  await app.getButton("Back").click();
  await captureScreen("workouts-own");
});

test("intervals with targets", async ({ app, page, captureScreen }) => {
  await openPairedApp(app);
  await app.controlPhone((phone) => phone.monitor.setHasHeartRate(true));
  await openEditor(app);
  await getField(page, "Target rate").fill("40");
  await selectOption(page, "Pace");
  await fillDuration(page, "Pace per 500 m", "2:00");
  await app.getButton("Save").click();
  await expect(app.getButton("Edit")).toBeVisible();
  await app.advanceTime(10_000);
  await startWorkout(app);
  await captureScreen("interval-ready");
  await skiAtPace(app, 116, 70);
  await captureScreen("interval-ahead");
  await skiFor(app, 48);
  await restFor(app, 20);
  await captureScreen("interval-rest");
  await restFor(app, 36);
  await skiAtPace(app, 124, 80);
  await captureScreen("interval-behind");
  await app.getButton("Pause").click();
  await captureScreen("interval-paused");
  await app.getButton("Resume").click();
  await skiAtPace(app, 119, 160);
  await stopSession(app, page);
  await captureScreen("interval-summary-stopped", { height: 1300 });
});

test("a long timed workout", async ({ app, captureScreen }) => {
  await openPairedApp(app);
  await setEffort(app, { variation: 0.05 });
  await openWorkout(app, "30/30");
  await captureScreen("workout-preset");
  await startWorkout(app);
  await skiFor(app, 255);
  await captureScreen("interval-timed");
  await skiFor(app, 440);
  await app.getButton("Save").click();
  await app.getButton(/^30\/30/).click();
  await app.advanceTime(10_000);
  await captureScreen("interval-detail", { height: 1500 });
});

test("a piece with a goal time", async ({ app, page, captureScreen }) => {
  await openPairedApp(app);
  await openWorkout(app, "HYROX");
  await fillDuration(page, "Goal time", "4:10");
  await captureScreen("workout-goal-time");
  await startWorkout(app);
  await skiFor(app, 100);
  await captureScreen("interval-single");
  await skiAtPace(app, 120, 150);
  await captureScreen("interval-single-summary");
});

test("intervals programmed on the PM5, after a warm-up", async ({ app, page, captureScreen }) => {
  await openPairedApp(app);
  await startSession(app);
  await skiAtPace(app, 160, 180);
  await restFor(app, 15);
  await app.controlPhone((phone) =>
    phone.monitor.programWorkout({
      goal: { unit: "meters", amount: 250 },
      intervals: { count: 4, restSeconds: 30 },
    }),
  );
  await restFor(app, 5);
  await skiAtPace(app, 120, 40);
  await captureScreen("interval-monitor");
  await skiFor(app, 32);
  await captureScreen("interval-monitor-rest");
  await skiAtPace(app, 118, 130);
  await stopSession(app, page);
  await captureScreen("interval-monitor-summary", { height: 1300 });
});

test("calorie intervals with a watch", async ({ app, captureScreen }) => {
  await app.openApp(["watch"], { speed: 0 });
  await app.advanceTime(2_000);
  await openWorkout(app, "Calorie sprints");
  await app.getButton("Start workout").click();
  await app.advanceTime(2_000);
  await skiFor(app, 150);
  await captureScreen("interval-watch");
  await skiFor(app, 1_500);
  await captureScreen("interval-watch-summary", { height: 1500 });
});
