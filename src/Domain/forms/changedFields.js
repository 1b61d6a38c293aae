/** Returns the fields of `values` that differ from `initialValues`. */
export const pickChangedFields = (values, initialValues) =>
    Object.fromEntries(
        Object.entries(values).filter(
            ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]),
        ),
    );
