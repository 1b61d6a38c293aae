import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import OverlayProvider from "../../Components/OverlayProvider";
import { setCompanyTimeZone } from "../../Domain/dates";
import DatePicker from "../DatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: jest.fn(() => null),
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const Providers = ({ children }) => (
    <SafeAreaInsetsContext.Provider value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <OverlayProvider>{children}</OverlayProvider>
    </SafeAreaInsetsContext.Provider>
);

const renderPicker = props =>
    render(<DatePicker value="2027-03-02" {...props} />, { wrapper: Providers });

const getPickerOptions = () =>
    Platform.select({ android: DateTimePickerAndroid.open, ios: DateTimePicker }).mock.lastCall[0];

const pressButton = name => act(async () => fireEvent.press(screen.getByRole("button", { name })));

const selectDate = async dateTime => {
    act(() => getPickerOptions().onValueChange({}, dateTime));
    if (Platform.OS === "ios") {
        await pressButton("Done");
    }
};

const dismissPicker = Platform.select({
    android: () => getPickerOptions().onDismiss(),
    ios: () => pressButton("Close"),
});

beforeEach(() => {
    jest.clearAllMocks();
    setCompanyTimeZone("Pacific/Kiritimati");
});

test("the picker shows the dates in the phone's time zone", () => {
    renderPicker({ minimumDate: "2027-03-01" });

    expect(getPickerOptions()).toMatchObject({
        value: new Date(2027, 2, 2, 12),
        minimumDate: new Date(2027, 2, 1, 12),
        maximumDate: undefined,
    });
});

test.each([0, 23])("a selection at hour %d keeps the date that the phone shows", async hour => {
    const onSelect = jest.fn();
    renderPicker({ onSelect });

    await selectDate(new Date(2027, 2, 5, hour, 30));

    expect(onSelect.mock.calls).toEqual([["2027-03-05"]]);
});

test("dismissing the picker calls onDismiss", async () => {
    const onDismiss = jest.fn();
    renderPicker({ onDismiss });

    await dismissPicker();

    expect(onDismiss).toHaveBeenCalled();
});

if (Platform.OS === "android") {
    test("a new callback does not reopen the dialog", () => {
        renderPicker({ onSelect: jest.fn() });

        screen.rerender(<DatePicker value="2027-03-02" onSelect={jest.fn()} />);

        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });
}
