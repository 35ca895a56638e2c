import { screen } from "@testing-library/react-native";

import { buildSessionOn } from "@test/builders/history";
import { renderAppWithSessions } from "@test/screens/renderApp";
import { pressButton, typeText } from "@test/screens/userActions";

async function openEditor() {
  const phone = await renderAppWithSessions([buildSessionOn("2027-01-13", { title: "2k test" })]);
  await pressButton(phone, /^2k test/);
  await pressButton(phone, "Edit title and note");
  return phone;
}

describe("Edit Session", () => {
  it("shows the saved title, trimmed, on Session Detail", async () => {
    const phone = await openEditor();

    await typeText(phone, "Title", "  Club final ");
    await pressButton(phone, "Save");

    expect(screen.getByRole("heading", { name: "Club final" })).toBeOnTheScreen();
  });

  it("returns to the automatic title when the title is cleared", async () => {
    const phone = await openEditor();

    await typeText(phone, "Title", "");
    await pressButton(phone, "Save");

    expect(screen.getByRole("heading", { name: "Afternoon ski" })).toBeOnTheScreen();
  });

  it.each([
    ["Title", 61, "Use 60 characters or fewer."],
    ["Note", 1001, "Use 1,000 characters or fewer."],
  ])("refuses a %s of %i characters and names the limit", async (label, length, expectedError) => {
    const phone = await openEditor();

    await typeText(phone, label, "a".repeat(length));
    await pressButton(phone, "Save");

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it("keeps the text when storage is full", async () => {
    const phone = await openEditor();
    phone.storage.setFault("full");

    await typeText(phone, "Note", "Strong finish");
    await pressButton(phone, "Save");

    expect(screen.getByDisplayValue("Strong finish")).toBeOnTheScreen();
  });

  it("closes without a question when nothing was typed", async () => {
    const phone = await openEditor();

    await pressButton(phone, "Close");

    expect(screen.getByRole("heading", { name: "2k test" })).toBeOnTheScreen();
  });

  it("keeps the text when the athlete declines to discard it", async () => {
    const phone = await openEditor();

    await typeText(phone, "Note", "Strong finish");
    await pressButton(phone, "Close");
    await pressButton(phone, "Keep editing");

    expect(screen.getByDisplayValue("Strong finish")).toBeOnTheScreen();
  });

  it("leaves the session unchanged when the text is discarded", async () => {
    const phone = await openEditor();

    await typeText(phone, "Title", "Club final");
    await pressButton(phone, "Close");
    await pressButton(phone, "Discard changes");

    expect(screen.getByRole("heading", { name: "2k test" })).toBeOnTheScreen();
  });
});
