import { useMemo, useState } from "react";
import PickerSheet from "../../Components/PickerSheet";
import SelectBox from "../../Components/SelectBox";
import { toUserOption } from "../../Config/labels";

const PlanUserPicker = ({ users, value, onChange }) => {
    const [isOpen, setIsOpen] = useState(false);
    const options = useMemo(() => users.map(toUserOption), [users]);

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
