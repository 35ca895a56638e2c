import { AppRegistry, PermissionsAndroid, Platform } from "react-native";

import { sessionRuntime } from "@modules/session-runtime/sessionRuntime";
import { flushMicrotasks } from "@test/fakes/fakeClock";

import { createNativeBackgroundService } from "../nativeBackgroundService";

jest.mock("@modules/session-runtime/sessionRuntime", () => ({
  SESSION_TASK_KEY: "StakaSession",
  sessionRuntime: { startForegroundService: jest.fn(async () => {}) },
}));

const NOTIFICATION = { channelName: "Session", title: "Recording", text: "Tap to open" };

function setUpService({ os, permissionResult = "denied" }) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, "OS", os);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(false);
  jest.spyOn(PermissionsAndroid, "request").mockResolvedValue(permissionResult);
  const registerTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
  const service = createNativeBackgroundService();
  return { service, startTask: () => registerTask.mock.calls[0][1]()() };
}

it("starts no foreground service on iOS", async () => {
  await setUpService({ os: "ios" }).service.beginSession(NOTIFICATION);

  expect(sessionRuntime.startForegroundService).not.toHaveBeenCalled();
});

it("starts the foreground service although notifications are denied", async () => {
  await setUpService({ os: "android" }).service.beginSession(NOTIFICATION);

  expect(sessionRuntime.startForegroundService.mock.calls).toEqual([
    ["Session", "Recording", "Tap to open"],
  ]);
});

it("posts the notification again after the permission is granted", async () => {
  const { service } = setUpService({ os: "android", permissionResult: "granted" });

  await service.beginSession(NOTIFICATION);

  expect(sessionRuntime.startForegroundService).toHaveBeenCalledTimes(2);
});

it("keeps the headless task pending until the session ends", async () => {
  const { service, startTask } = setUpService({ os: "android" });
  const onTaskEnd = jest.fn();
  await service.beginSession(NOTIFICATION);
  startTask().then(onTaskEnd);

  await flushMicrotasks();
  expect(onTaskEnd).not.toHaveBeenCalled();

  service.endSession();
  await flushMicrotasks();
  expect(onTaskEnd).toHaveBeenCalled();
});
