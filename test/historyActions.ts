import { fireEvent, screen } from "@testing-library/react-native";

import type { Session } from "@/domain/session/session";
import type { SessionRecord } from "@/services/storage/sessions/sessionRepository";

import { createFakePhone, type FakePhone } from "./fakePhone";
import { advanceTime, renderApp } from "./renderApp";
import { storeSessions } from "./storeSessions";

/** Launches the whole app on Thursday 14 January 2027 with these sessions saved. */
export async function renderAppWithSessions(
  sessions: (Session | SessionRecord)[],
): Promise<FakePhone> {
  const phone = createFakePhone();
  await storeSessions(
    phone,
    sessions.map((item) => ("session" in item ? item : { session: item, timeline: null })),
  );
  await renderApp(phone);
  return phone;
}

/** Presses the control, and renders what follows from the work that it starts. */
export async function pressControl(
  phone: FakePhone,
  role: "button" | "tab" | "radio",
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(phone, 0);
}
