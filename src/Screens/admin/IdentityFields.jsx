import TextField from "../../Components/TextField";
import { MAX_CODE_LENGTH, MAX_NAME_LENGTH } from "../../Config/constants";

export const NameField = fieldProps => (
    <TextField
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        {...fieldProps}
    />
);

export const CodeField = fieldProps => (
    <TextField
        name="code"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_CODE_LENGTH}
        {...fieldProps}
    />
);
