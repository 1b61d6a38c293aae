import { useState } from "react";
import { useController } from "react-hook-form";
import PickerSheet from "./PickerSheet";
import SelectBox from "./SelectBox";

/** Holds one option's value or null, or an array of values when `isMultiple`. */
const SelectField = ({
    control,
    name,
    options,
    isMultiple = false,
    searchPlaceholder,
    emptyMessage,
    ...boxProps
}) => {
    const { field, fieldState } = useController({ control, name });
    const [isOpen, setIsOpen] = useState(false);
    const selectedValues = new Set(isMultiple ? field.value : [field.value]);
    const selectedOptions = options.filter(option => selectedValues.has(option.value));
    const clearValue = () => field.onChange(isMultiple ? [] : null);

    return (
        <>
            <SelectBox
                text={selectedOptions.map(option => option.label).join(", ")}
                error={fieldState.error?.message}
                onPress={() => setIsOpen(true)}
                onClear={boxProps.isOptional ? clearValue : undefined}
                {...boxProps}
            />
            <PickerSheet
                isVisible={isOpen}
                title={boxProps.label}
                value={field.value}
                onSelect={field.onChange}
                onClose={() => setIsOpen(false)}
                {...{ options, isMultiple, searchPlaceholder, emptyMessage }}
            />
        </>
    );
};

export default SelectField;
