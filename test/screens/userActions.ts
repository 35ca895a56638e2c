import { fireEvent, screen } from "@testing-library/react-native";

import type { FakePhone } from "../fakePhone";
import { advanceTime } from "./renderApp";

/** Presses the control, and renders what follows from the work that it starts. */
export async function pressControl(
  phone: FakePhone,
  role: "button" | "checkbox" | "radio" | "switch" | "tab",
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(phone, 0);
}

export function pressButton(phone: FakePhone, name: string | RegExp): Promise<void> {
  return pressControl(phone, "button", name);
}

export async function typeText(phone: FakePhone, label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(phone, 0);
}
