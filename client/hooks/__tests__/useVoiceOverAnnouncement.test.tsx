import { renderHook } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { useVoiceOverAnnouncement } from "../useVoiceOverAnnouncement";

function listAnnouncements(os, texts) {
  jest.replaceProperty(Platform, "OS", os);
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility").mockClear();
  const { rerender } = renderHook(useVoiceOverAnnouncement);
  texts.forEach((text) => rerender(text));
  return announce.mock.calls.flat();
}

it("announces each new text once on iOS", () => {
  expect(listAnnouncements("ios", ["Too long", "Too long", undefined, "Too short"])).toEqual([
    "Too long",
    "Too short",
  ]);
});

it("leaves the announcement to the live region on Android", () => {
  expect(listAnnouncements("android", ["Too long"])).toEqual([]);
});
