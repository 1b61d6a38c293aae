import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm } from "react-hook-form";
import { v4 as createId } from "uuid";
import {
    discardDraft,
    getDraftKey,
    isUnfinishedDraft,
    queueFieldRecord,
} from "../../Services/records/fieldRecords";
import { useAccount } from "../../Stores/ServicesContext";
import useErrorToast from "../useErrorToast";
import useOverlay from "../useOverlay";
import useUnsavedChangesGuard from "../useUnsavedChangesGuard";

const findDraft = (account, draftKey) => {
    const draft = account.drafts.get(draftKey);
    return draft && isUnfinishedDraft(account, draft) ? draft : undefined;
};

/**
 * The state of a form that queues a record of `type`. Every change is stored as a draft, which a
 * later form for the same customer restores. Saving or discarding removes it.
 */
const useRecordForm = ({ type, schema, emptyValues }) => {
    const { kind } = type;
    const account = useAccount();
    const navigation = useNavigation();
    const customerId = useRoute().params?.customerId;
    const { showToast } = useOverlay();
    const withErrorToast = useErrorToast();
    const draftKey = getDraftKey({ kind, customerId });

    const [restoredDraft] = useState(() => findDraft(account, draftKey));
    const [recordId] = useState(() => restoredDraft?.recordId ?? createId());
    const [hasInput, setHasInput] = useState(Boolean(restoredDraft));
    const [isBlocked, setIsBlocked] = useState(false);
    const { control, getValues, handleSubmit, subscribe } = useForm({
        resolver: zodResolver(schema),
        defaultValues: restoredDraft?.values ?? emptyValues,
    });

    const removeDraft = withErrorToast(() => discardDraft(account, draftKey));
    const disableGuard = useUnsavedChangesGuard(hasInput, { onDiscard: removeDraft });

    const storeDraft = useEffectEvent(
        withErrorToast(async values => {
            const isEmpty = Object.keys(emptyValues).every(
                name => String(values[name]) === String(emptyValues[name]),
            );
            setHasInput(!isEmpty);
            await (isEmpty
                ? account.drafts.remove(draftKey)
                : account.drafts.save(draftKey, { kind, recordId, customerId, values }));
        }),
    );
    useEffect(
        () =>
            subscribe({
                formState: { values: true },
                callback: ({ values }) => storeDraft({ ...values }),
            }),
        [subscribe],
    );

    const saveRecord = withErrorToast(async fields => {
        await queueFieldRecord(account, { kind, recordId, fields });
        showToast(type.savedMessage);
        await removeDraft();
        disableGuard();
        navigation.goBack();
    });

    // The field with the error may be scrolled out of view.
    const showFirstError = errors =>
        showToast(Object.values(errors)[0].message, { tone: "warning" });

    /** Blocks saving until `task`, which is about to add a photo, has settled. */
    const runBlockingTask = task => {
        setIsBlocked(true);
        return task().finally(() => setIsBlocked(false));
    };

    return {
        type,
        control,
        getValues,
        isRestored: Boolean(restoredDraft),
        isBlocked,
        runBlockingTask,
        submitForm: handleSubmit(saveRecord, showFirstError),
    };
};

export default useRecordForm;
