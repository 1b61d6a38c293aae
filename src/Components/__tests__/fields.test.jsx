import { act, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { renderComponent } from "../../../test/helpers/renderComponent";
import { pressControl, selectDate } from "../../../test/helpers/userActions";
import ChoiceField from "../ChoiceField";
import DateField from "../DateField";
import SelectField from "../SelectField";
import SwitchField from "../SwitchField";
import TextField from "../TextField";

jest.useFakeTimers();

const OPTIONS = [
    { value: "CASUAL", label: "Casual" },
    { value: "SICK", label: "Sick" },
];

/** Renders `Field` for the form value "field", and returns the form. */
const renderField = (Field, { defaultValue, ...fieldProps } = {}) => {
    let form;
    const Form = () => {
        form = useForm({ defaultValues: { field: defaultValue } });
        return <Field control={form.control} name="field" label="Field" {...fieldProps} />;
    };
    renderComponent(<Form />);
    return form;
};

test("TextField shows its error in place of its hint", () => {
    const form = renderField(TextField, { hint: "As on the bill" });

    act(() => form.setError("field", { message: "Enter a name." }));

    expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
    expect(screen.queryByText("As on the bill")).toBeNull();
});

test("TextField hides a password until it is revealed", async () => {
    renderField(TextField, { isPassword: true });
    expect(screen.getByLabelText("Field")).toHaveProp("secureTextEntry", true);

    await pressControl("button", "Show characters");

    expect(screen.getByLabelText("Field")).toHaveProp("secureTextEntry", false);
});

test("SelectField stores the value of the picked option and shows its label", async () => {
    const form = renderField(SelectField, { options: OPTIONS });

    await pressControl("button", "Field: Choose");
    await pressControl("radio", "Sick");

    expect(form.getValues("field")).toBe("SICK");
    expect(screen.getByRole("button", { name: "Field: Sick" })).toBeOnTheScreen();
});

test("an optional SelectField can be cleared", async () => {
    const form = renderField(SelectField, {
        options: OPTIONS,
        isOptional: true,
        defaultValue: "SICK",
    });

    await pressControl("button", "Clear Field");

    expect(form.getValues("field")).toBeNull();
});

test("ChoiceField stores the value of the pressed chip", async () => {
    const form = renderField(ChoiceField, { options: OPTIONS, defaultValue: "CASUAL" });

    await pressControl("radio", "Sick");

    expect(form.getValues("field")).toBe("SICK");
});

test("DateField stores the picked date and closes the picker", async () => {
    const form = renderField(DateField);

    await pressControl("button", "Field: Choose a date");
    await selectDate("2027-01-12");

    expect(form.getValues("field")).toBe("2027-01-12");
    expect(screen.queryByTestId("date-picker")).toBeNull();
});

test("SwitchField toggles its value", async () => {
    const form = renderField(SwitchField, { defaultValue: true });

    await pressControl("switch", "Field");

    expect(form.getValues("field")).toBe(false);
});
