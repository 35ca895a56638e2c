import { act, fireEvent, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import { renderComponent } from "@test/screens/renderComponent";

import { Button } from "../Button";
import { ChipGroup } from "../ChipGroup";
import { NumberField } from "../NumberField";
import { SegmentedControl } from "../SegmentedControl";
import { SwitchRow } from "../SwitchRow";

const WRIST_OPTIONS = [
  { value: "left", label: "Left" },
  { value: "right", label: "Right" },
];

describe("Button", () => {
  it.each(["disabled", "loading"])("ignores a press while %s", (propName) => {
    const onPress = jest.fn();
    renderComponent(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);
    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    expect(onPress).not.toHaveBeenCalled();
  });

  it("counts two presses before the next render as one", () => {
    const onPress = jest.fn();
    renderComponent(<Button label="Save" onPress={onPress} />);
    const button = screen.getByRole("button", { name: "Save" });
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ["SegmentedControl", SegmentedControl],
  ["ChipGroup", ChipGroup],
])("%s", (_name, Control) => {
  function renderControl(onChange = jest.fn()) {
    renderComponent(
      <Control label="Wrist" options={WRIST_OPTIONS} value="left" onChange={onChange} />,
    );
    return onChange;
  }

  it("exposes the selected option as checked", () => {
    renderControl();
    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent("Left");
  });

  it("reports the pressed option", () => {
    const onChange = renderControl();
    fireEvent.press(screen.getByRole("radio", { name: "Right" }));
    expect(onChange).toHaveBeenCalledWith("right");
  });
});

describe("SwitchRow", () => {
  it("toggles on a press of its title", () => {
    const onValueChange = jest.fn();
    renderComponent(<SwitchRow title="Auto-pause" value onValueChange={onValueChange} />);
    fireEvent.press(screen.getByText("Auto-pause"));
    expect(onValueChange).toHaveBeenCalledWith(false);
  });
});

describe("NumberField", () => {
  function WeightForm({ errors, onSubmit }) {
    const { control, handleSubmit } = useForm({ defaultValues: { weight: "75" }, errors });
    return (
      <>
        <NumberField control={control} name="weight" label="Body weight" hint="For calories" />
        <Button label="Save" onPress={handleSubmit((values) => onSubmit(values))} />
      </>
    );
  }

  it("writes the typed text to the form", async () => {
    const onSubmit = jest.fn();
    renderComponent(<WeightForm onSubmit={onSubmit} />);
    fireEvent.changeText(screen.getByLabelText("Body weight"), "72,5");
    await act(async () => fireEvent.press(screen.getByRole("button", { name: "Save" })));
    expect(onSubmit).toHaveBeenCalledWith({ weight: "72,5" });
  });

  it("shows the error in place of the hint", () => {
    renderComponent(<WeightForm errors={{ weight: { message: "Enter 30 to 250 kg." } }} />);
    expect(screen.getByRole("alert")).toHaveTextContent("Enter 30 to 250 kg.");
    expect(screen.queryByText("For calories")).toBeNull();
  });
});
