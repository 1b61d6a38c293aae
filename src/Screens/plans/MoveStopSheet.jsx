import PickerSheet from "../../Components/PickerSheet";
import { moveValue } from "../../Domain/planEditing";

/** Offers every position for `stop`, and calls `onReorder(stops)`. */
const MoveStopSheet = ({ stops, stop, onReorder, onClose }) => {
    const stopIndex = stops.findIndex(({ id }) => id === stop.id);
    const otherStops = stops.filter(({ id }) => id !== stop.id);
    const options = ["First", ...otherStops.map(({ name }) => `After ${name}`)].map(
        (label, index) => ({
            value: index,
            label,
            description: `Stop ${index + 1}`,
        }),
    );

    return (
        <PickerSheet
            title={`Move ${stop.name}`}
            searchPlaceholder="Search the stops"
            options={options}
            value={stopIndex}
            onSelect={newIndex => onReorder(moveValue(stops, stopIndex, newIndex))}
            onClose={onClose}
        />
    );
};

export default MoveStopSheet;
