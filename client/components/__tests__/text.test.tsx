import { fireEvent, screen } from "@testing-library/react-native";

import { ThemeProvider } from "@/theme/ThemeProvider";
import { createFakePhone } from "@test/fakePhone";
import { renderComponent } from "@test/screens/renderComponent";

import { AppText } from "../AppText";
import { FittedNumber } from "../FittedNumber";

function renderAtFontScale(element, fontScale) {
  const phone = createFakePhone();
  phone.device.setFontScale(fontScale);
  renderComponent(element, phone);
}

function renderNumber(value, width) {
  renderComponent(<FittedNumber value={value} variant="numberLarge" />);
  fireEvent(screen.getByText(value), "layout", { nativeEvent: { layout: { width } } });
  return screen.getByText(value);
}

describe("AppText", () => {
  it("follows the system text size", () => {
    renderAtFontScale(<AppText>Pace</AppText>, 2);
    expect(screen.getByText("Pace")).toHaveStyle({ fontSize: 30, lineHeight: 44 });
  });

  it("stops at the maximum scale of its variant", () => {
    renderAtFontScale(<AppText variant="title">Pace</AppText>, 2);
    expect(screen.getByText("Pace")).toHaveStyle({ fontSize: 39 });
  });

  it("takes its colour from the nearest theme provider", () => {
    renderComponent(
      <ThemeProvider preference="light">
        <AppText>Pace</AppText>
      </ThemeProvider>,
    );
    expect(screen.getByText("Pace")).toHaveStyle({ color: "#14181D" });
  });
});

describe("FittedNumber", () => {
  it("keeps its font size when the value fits", () => {
    expect(renderNumber("12:26", 130)).toHaveStyle({ fontSize: 40 });
  });

  it("shrinks a value that is too wide, at the same height", () => {
    expect(renderNumber("3:59:59", 130)).toHaveStyle({ fontSize: 30, height: 48 });
  });

  it("leaves room for glyphs that are rounded up to whole pixels", () => {
    expect(renderNumber("0:00", 63)).toHaveStyle({ fontSize: 25 });
  });

  it("ignores the zero width of a hidden screen", () => {
    expect(renderNumber("12:26", 0)).toHaveStyle({ fontSize: 40 });
  });
});
