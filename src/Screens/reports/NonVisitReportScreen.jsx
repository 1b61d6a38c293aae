import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ChoiceField from "../../Components/ChoiceField";
import DateField from "../../Components/DateField";
import OfflineBanner from "../../Components/OfflineBanner";
import Screen from "../../Components/Screen";
import TextField from "../../Components/TextField";
import useErrorToast from "../../Components/useErrorToast";
import useOverlay from "../../Components/useOverlay";
import useUnsavedChangesGuard from "../../Components/useUnsavedChangesGuard";
import { MAX_NOTES_LENGTH } from "../../Config/constants";
import { NON_VISIT_REASON_LABELS, toOptions } from "../../Config/labels";
import { createReportSchema } from "../../Domain/forms/nonVisitReportForm";
import { findApprovedLeave } from "../../Domain/leave";
import { useAccount } from "../../Stores/ServicesContext";
import { useToday } from "../../Stores/useNow";
import { useRecords } from "../../Stores/useRecords";

const REASON_OPTIONS = toOptions(NON_VISIT_REASON_LABELS);

const NonVisitReportScreen = ({ navigation, route }) => {
    const { duty } = useAccount();
    const { showToast } = useOverlay();
    const withErrorToast = useErrorToast();
    const today = useToday();
    const reports = useRecords("reports");
    const visits = useRecords("visits");
    const { control, handleSubmit, formState, getFieldState, resetField, trigger } = useForm({
        resolver: zodResolver(createReportSchema({ today, reports, visits })),
        defaultValues: { date: route.params?.date ?? today, nonVisitReason: "", notes: "" },
    });
    const disableGuard = useUnsavedChangesGuard(formState.isDirty);
    const date = useWatch({ control, name: "date" });
    const isOnLeave = findApprovedLeave(useRecords("leaveRequests"), date) !== undefined;
    const isReasonChosen = getFieldState("nonVisitReason", formState).isDirty;

    useEffect(() => {
        trigger("date");
    }, [date, trigger]);

    useEffect(() => {
        if (!isReasonChosen) {
            resetField("nonVisitReason", { defaultValue: isOnLeave ? "LEAVE" : "" });
        }
    }, [isOnLeave, isReasonChosen, resetField]);

    const submitReport = handleSubmit(
        withErrorToast(async values => {
            await duty.submitReport({ kind: "NON_VISIT", ...values });
            showToast("Report saved");
            disableGuard();
            navigation.goBack();
        }),
    );

    return (
        <Screen
            title="Non-visit report"
            subtitle="For a day without customer visits"
            banner={<OfflineBanner />}
            footer={<Button label="Send report" onPress={submitReport} />}
        >
            <Card>
                <DateField control={control} name="date" label="Date" maximumDate={today} />
                <ChoiceField
                    control={control}
                    name="nonVisitReason"
                    label="Reason"
                    options={REASON_OPTIONS}
                    hint={isOnLeave && "You have approved leave on this date."}
                />
                <TextField
                    control={control}
                    name="notes"
                    label="Notes"
                    isOptional
                    isMultiline
                    maxLength={MAX_NOTES_LENGTH}
                />
            </Card>
        </Screen>
    );
};

export default NonVisitReportScreen;
