import { act, fireEvent, screen } from "@testing-library/react-native";
import { Keyboard, ScrollView, TextInput } from "react-native";
import { hideKeyboard, showKeyboard } from "../../../test/helpers/deviceEvents";
import { renderComponent } from "../../../test/helpers/renderComponent";
import BottomSheet from "../BottomSheet";
import CardList from "../CardList";
import KeyboardAwareScrollView from "../KeyboardAwareScrollView";
import Toast from "../Toast";

const INPUT_TOP = 500;
const INPUT_HEIGHT = 48;

const setViewportHeight = height =>
    fireEvent(screen.UNSAFE_getByType(ScrollView), "layout", {
        nativeEvent: { layout: { height } },
    });

/** Renders `element` with a focused input at INPUT_TOP, and returns the mock of `scrollTo`. */
const renderWithFocusedInput = async element => {
    renderComponent(element);
    await act(async () => {});
    const { getInnerViewRef, scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;
    getInnerViewRef.mockReturnValue({});
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
        measureLayout: (_, onSuccess) => onSuccess(0, INPUT_TOP, 100, INPUT_HEIGHT),
    });
    return scrollTo.mockClear();
};

afterEach(hideKeyboard);

describe.each([
    ["a form", <KeyboardAwareScrollView />],
    ["a list", <CardList data={[]} renderItem={() => null} />],
])("%s", (_, element) => {
    test("reveals its input when the height shrinks before keyboardDidShow", async () => {
        const scrollTo = await renderWithFocusedInput(element);

        setViewportHeight(400);
        showKeyboard(300);

        expect(scrollTo).toHaveBeenLastCalledWith({ y: 180 });
    });

    test("reveals its input when the height shrinks after keyboardDidShow", async () => {
        const scrollTo = await renderWithFocusedInput(element);
        setViewportHeight(700);

        showKeyboard(300);
        setViewportHeight(400);

        expect(scrollTo).toHaveBeenLastCalledWith({ y: 180 });
    });
});

test("a toast appears above a keyboard that is already open", () => {
    showKeyboard(300);

    renderComponent(<Toast tone="error" message="Not saved" />);

    expect(screen.UNSAFE_getByProps({ role: "status" }).props.style).toContainEqual({
        bottom: 384,
    });
});

test("opening a sheet closes the keyboard", () => {
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

    renderComponent(<BottomSheet title="Details" />);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
