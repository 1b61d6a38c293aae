import { useController } from "react-hook-form";
import TextBox from "./TextBox";

/** A `TextBox` bound to the string field `name` of a react-hook-form `control`. */
const TextField = ({ control, name, ...boxProps }) => {
    const { field, fieldState } = useController({ control, name });

    return (
        <TextBox
            ref={field.ref}
            value={String(field.value ?? "")}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
            {...boxProps}
        />
    );
};

export default TextField;
