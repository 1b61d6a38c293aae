import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useSaveRecord } from "../../Api/administration";
import useOverlay from "../../Components/useOverlay";
import useUnsavedChangesGuard from "../../Components/useUnsavedChangesGuard";
import { getErrorMessage } from "../../Config/errorMessages";
import { pickChangedFields } from "../../Domain/forms/changedFields";
import { closeScreen } from "../../Routes/closeScreen";
import { ADMIN_MESSAGES } from "./adminMessages";

/**
 * The form that creates a record of `resource`, or edits `record`. An edit sends only the changed
 * fields, so it keeps what someone else has changed meanwhile. After saving, the screen closes,
 * unless `onCreated(reply)` takes over for a new record.
 */
const useAdminForm = ({
    resource,
    record,
    schema,
    initialValues,
    toRequest = values => values,
    onCreated,
}) => {
    const navigation = useNavigation();
    const { showToast } = useOverlay();
    const saveRecord = useSaveRecord(resource.name);
    const { control, formState, handleSubmit, setError } = useForm({
        resolver: zodResolver(schema),
        defaultValues: initialValues,
        // A refetched record updates the fields that have not been edited.
        values: initialValues,
        resetOptions: { keepDirtyValues: true },
    });
    const disableGuard = useUnsavedChangesGuard(Object.keys(formState.dirtyFields).length > 0);

    const showRefusal = error => {
        const message = getErrorMessage(error, ADMIN_MESSAGES);
        const fieldName = Object.keys(error.fields ?? {}).find(name => name in initialValues);
        if (fieldName) {
            setError(fieldName, { message }, { shouldFocus: true });
        } else {
            showToast(message, { tone: "error" });
        }
    };

    const finishSaving = reply => {
        disableGuard();
        if (!record && onCreated) {
            onCreated(reply);
            return;
        }
        showToast(`${reply.name} ${record ? "saved" : "added"}`);
        closeScreen(navigation);
    };

    const submitForm = handleSubmit(values => {
        const fields = record ? pickChangedFields(values, initialValues) : values;
        return saveRecord(record?.id, toRequest(fields)).then(finishSaving, showRefusal);
    });

    return { control, submitForm };
};

export default useAdminForm;
