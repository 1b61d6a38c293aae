import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Modal, Platform, Text } from "react-native";
import { renderComponent } from "../../../test/helpers/renderComponent";
import BottomSheet from "../BottomSheet";
import Screen from "../Screen";
import useOverlay from "../useOverlay";

jest.useFakeTimers();

const renderOverlay = (children = null) => {
    const overlay = {};
    const Consumer = () => {
        Object.assign(overlay, useOverlay());
        return children;
    };
    renderComponent(<Consumer />);
    return overlay;
};

test("a toast disappears by itself", () => {
    const { showToast } = renderOverlay();

    act(() => showToast("Order placed"));
    expect(screen.getByText("Order placed")).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(3500));
    expect(screen.queryByText("Order placed")).toBeNull();
});

test("a toast appears above a tall footer", () => {
    const { showToast } = renderOverlay(
        <NavigationContainer>
            <Screen title="Cart" footer={<Text>Total</Text>} />
        </NavigationContainer>,
    );
    fireEvent(screen.getByText("Total"), "layout", { nativeEvent: { layout: { height: 150 } } });

    act(() => showToast("Item removed"));

    expect(screen.UNSAFE_getByProps({ role: "status" }).props.style).toContainEqual({
        bottom: 158,
    });
});

test.each([
    ["Delete", true],
    ["Cancel", false],
])("pressing %s resolves the confirmation to %s", async (name, expected) => {
    const { confirmAction } = renderOverlay();
    let answer;
    act(() => {
        answer = confirmAction({ title: "Delete it?", confirmLabel: "Delete" });
    });

    fireEvent.press(screen.getByRole("button", { name }));

    await expect(answer).resolves.toBe(expected);
    expect(screen.queryByText("Delete it?")).toBeNull();
});

test("a confirmation over a sheet is a child of the sheet's Modal, as iOS requires", () => {
    const { confirmAction } = renderOverlay(<BottomSheet title="Details" />);

    act(() => {
        confirmAction({ title: "Delete it?" });
    });

    const [sheetModal] = screen.UNSAFE_getAllByType(Modal);
    expect(
        within(sheetModal).getByText("Details", { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    expect(within(sheetModal).getByText("Delete it?")).toBeOnTheScreen();
});

test("a confirmation is a Modal of its own only on Android, where it needs the back button", () => {
    const { confirmAction } = renderOverlay(<BottomSheet title="Details" />);

    act(() => {
        confirmAction({ title: "Delete it?" });
    });

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === "android" ? 2 : 1);
});
