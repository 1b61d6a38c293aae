import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Button from "../Button";

const renderPendingButton = () => {
    const pending = {};
    const onPress = jest.fn(() => new Promise(resolve => (pending.resolve = resolve)));
    render(<Button label="Save" onPress={onPress} />);
    return { onPress, finishAction: () => act(async () => pending.resolve()) };
};

const getButton = () => screen.getByRole("button", { name: "Save" });

test("is busy and ignores a second press while onPress is pending", () => {
    const { onPress } = renderPendingButton();

    fireEvent.press(getButton());
    fireEvent.press(getButton());

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(getButton()).toBeBusy();
});

test("accepts a press again after onPress has settled", async () => {
    const { onPress, finishAction } = renderPendingButton();
    fireEvent.press(getButton());
    await finishAction();

    fireEvent.press(getButton());

    expect(onPress).toHaveBeenCalledTimes(2);
});
