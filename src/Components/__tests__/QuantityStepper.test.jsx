import { fireEvent, render, screen } from "@testing-library/react-native";
import QuantityStepper from "../QuantityStepper";

const renderStepper = value => {
    const onChange = jest.fn();
    render(<QuantityStepper itemName="Tea" value={value} onChange={onChange} />);
    return onChange;
};

const getInput = () => screen.getByLabelText("Quantity of Tea");

test.each([
    [0, "Add Tea", 1],
    [3, "Increase Tea", 4],
    [1, "Decrease Tea", 0],
])("at %i, %s gives %i", (value, name, expected) => {
    const onChange = renderStepper(value);

    fireEvent.press(screen.getByRole("button", { name }));

    expect(onChange).toHaveBeenCalledWith(expected);
});

test("cannot be increased above 9999", () => {
    renderStepper(9999);

    expect(screen.getByRole("button", { name: "Increase Tea" })).toBeDisabled();
});

test("reports a typed quantity at once", () => {
    const onChange = renderStepper(1);

    fireEvent.changeText(getInput(), "48");

    expect(onChange).toHaveBeenCalledWith(48);
});

test.each(["1.5", "-2", "1e3", ""])("keeps the quantity when %j is typed", text => {
    const onChange = renderStepper(3);

    fireEvent.changeText(getInput(), text);
    fireEvent(getInput(), "blur");

    expect(onChange).not.toHaveBeenCalled();
    expect(getInput()).toHaveDisplayValue("3");
});

test("a typed 0 removes the item only when editing ends", () => {
    const onChange = renderStepper(3);

    fireEvent.changeText(getInput(), "0");
    expect(onChange).not.toHaveBeenCalled();

    fireEvent(getInput(), "blur");
    expect(onChange).toHaveBeenCalledWith(0);
});
