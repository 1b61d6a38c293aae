// The server's limits, so that an imported record stays editable.
export const MAX_CODE_LENGTH = 50;
export const MAX_RECORD_NAME_LENGTH = 200;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PHONE_LENGTH = 50;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_UNIT_LENGTH = 50;

/** Returns the fields of `values` that differ from `initialValues`. */
export const pickChangedFields = (values, initialValues) =>
    Object.fromEntries(
        Object.entries(values).filter(
            ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]),
        ),
    );
