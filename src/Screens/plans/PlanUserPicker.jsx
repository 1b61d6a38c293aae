import { useMemo, useState } from "react";
import PickerSheet from "../../Components/PickerSheet";
import SelectBox from "../../Components/SelectBox";
import { joinDetails } from "../../Config/formatters";
import { ROLE_LABELS } from "../../Config/labels";

const PlanUserPicker = ({ users, value, onChange }) => {
    const [isOpen, setIsOpen] = useState(false);
    const options = useMemo(
        () =>
            users.map(({ id, name, employeeCode, role }) => ({
                value: id,
                label: name,
                description: joinDetails(employeeCode, ROLE_LABELS[role]),
            })),
        [users],
    );

    return (
        <>
            <SelectBox
                label="Plan for"
                text={users.find(({ id }) => id === value)?.name}
                onPress={() => setIsOpen(true)}
            />
            <PickerSheet
                isVisible={isOpen}
                title="Whose plan?"
                searchPlaceholder="Search by name or employee ID"
                options={options}
                value={value}
                onSelect={userId => userId !== value && onChange(userId)}
                onClose={() => setIsOpen(false)}
            />
        </>
    );
};

export default PlanUserPicker;
