import { fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import { renderComponent } from "../../../test/helpers/renderComponent";
import { pressControl } from "../../../test/helpers/userActions";
import BottomSheet from "../BottomSheet";
import PickerSheet from "../PickerSheet";
import ReasonSheet from "../ReasonSheet";

jest.useFakeTimers();

const createOptions = count =>
    Array.from({ length: count }, (_, index) => ({ value: index, label: `Shop ${index}` }));

test("Android's back button closes a sheet", () => {
    const onClose = jest.fn();
    renderComponent(<BottomSheet title="Details" onClose={onClose} />);

    fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

    expect(onClose).toHaveBeenCalledTimes(1);
});

describe("PickerSheet", () => {
    const renderPicker = props => {
        const onSelect = jest.fn();
        renderComponent(
            <PickerSheet title="Shop" onSelect={onSelect} onClose={jest.fn()} {...props} />,
        );
        return onSelect;
    };

    test("mounts only a small part of 5,000 options", () => {
        renderPicker({ options: createOptions(5000) });

        expect(screen.getAllByRole("radio").length).toBeLessThan(50);
    });

    test("selects an option found by search", async () => {
        const onSelect = renderPicker({ options: createOptions(5000) });

        fireEvent.changeText(screen.getByLabelText("Search"), "4999");
        await pressControl("radio", "Shop 4999");

        expect(onSelect).toHaveBeenCalledWith(4999);
    });

    test("returns several values in selection order on Done", async () => {
        const onSelect = renderPicker({ options: createOptions(3), isMultiple: true, value: [1] });

        for (const name of ["Shop 2", "Shop 1", "Shop 0"]) {
            await pressControl("checkbox", name);
        }
        await pressControl("button", /^Done/);

        expect(onSelect.mock.calls).toEqual([[[2, 0]]]);
    });
});

describe("ReasonSheet", () => {
    const renderReasonSheet = () => {
        const onSubmit = jest.fn();
        renderComponent(<ReasonSheet title="Skip" reasons={["Owner away"]} onSubmit={onSubmit} />);
        return onSubmit;
    };

    test("submits a preset reason", async () => {
        const onSubmit = renderReasonSheet();

        await pressControl("radio", "Owner away");
        await pressControl("button", "Save");

        expect(onSubmit).toHaveBeenCalledWith("Owner away");
    });

    test("asks before typed text is discarded", async () => {
        renderReasonSheet();

        fireEvent.changeText(screen.getByLabelText("Reason"), "Road works");
        await pressControl("button", "Close");

        expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
    });

    test("refuses a blank reason", async () => {
        const onSubmit = renderReasonSheet();

        fireEvent.changeText(screen.getByLabelText("Reason"), "  ");
        await pressControl("button", "Save");

        expect(onSubmit).not.toHaveBeenCalled();
        expect(screen.getByText("Choose or type a reason.")).toBeOnTheScreen();
    });
});
