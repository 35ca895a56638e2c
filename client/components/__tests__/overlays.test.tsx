import { act, fireEvent, screen } from "@testing-library/react-native";

import { createFakePhone } from "@test/fakePhone";
import { renderComponent } from "@test/screens/renderComponent";

import { AppErrorBoundary } from "../AppErrorBoundary";
import { AppText } from "../AppText";
import { ConfirmationSheet } from "../ConfirmationSheet";
import { ToastHost } from "../ToastHost";

describe("ToastHost", () => {
  function renderHost() {
    const phone = createFakePhone();
    const { toast } = renderComponent(<ToastHost />, phone);
    return {
      showToast: (tone, message) => act(() => toast.getState().showToast(tone, message)),
      advanceTime: (durationMs) => act(() => phone.clock.advanceTime(durationMs)),
    };
  }

  it("removes a success toast after 3 s", async () => {
    const { showToast, advanceTime } = renderHost();
    showToast("success", "Saved");
    await advanceTime(2999);
    expect(screen.getByText("Saved")).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.queryByText("Saved")).toBeNull();
  });

  it("restarts the timeout for a toast that replaces another", async () => {
    const { showToast, advanceTime } = renderHost();
    showToast("success", "Saved");
    await advanceTime(2000);
    showToast("success", "Deleted");
    await advanceTime(2000);
    expect(screen.getByText("Deleted")).toBeOnTheScreen();
  });
});

describe("ConfirmationSheet", () => {
  function renderSheet() {
    const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
    renderComponent(
      <ConfirmationSheet
        visible
        title="Delete 2k test?"
        message="This cannot be undone."
        confirmLabel="Delete"
        {...handlers}
      />,
    );
    return handlers;
  }

  it("confirms on a press of its confirm button", () => {
    const { onConfirm } = renderSheet();
    fireEvent.press(screen.getByRole("button", { name: "Delete" }));
    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it("cancels on Android's back button", () => {
    const { onCancel } = renderSheet();
    fireEvent(screen.getByText("Delete 2k test?"), "requestClose");
    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describe("AppErrorBoundary", () => {
  afterEach(() => jest.restoreAllMocks());

  it("renders its children again after Try again", () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, "error").mockImplementation(() => {});
    let shouldThrow = true;
    function FailingScreen() {
      if (shouldThrow) throw new Error("Render failed");
      return <AppText>Recovered</AppText>;
    }
    renderComponent(
      <AppErrorBoundary>
        <FailingScreen />
      </AppErrorBoundary>,
    );

    shouldThrow = false;
    fireEvent.press(screen.getByRole("button", { name: "Try again" }));

    expect(screen.getByText("Recovered")).toBeOnTheScreen();
  });
});
