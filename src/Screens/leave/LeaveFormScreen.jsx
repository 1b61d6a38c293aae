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
import { MAX_REASON_LENGTH } from "../../Config/constants";
import { formatCount } from "../../Config/formatters";
import { LEAVE_TYPE_LABELS, toOptions } from "../../Config/labels";
import { countDays } from "../../Domain/dates";
import { createLeaveSchema } from "../../Domain/forms/leaveForm";
import { requestLeave } from "../../Services/leave/leaveRequests";
import { useAccount } from "../../Stores/ServicesContext";
import { useProfile, useRecords } from "../../Stores/useRecords";

const TYPE_OPTIONS = toOptions(LEAVE_TYPE_LABELS);

const LeaveFormScreen = ({ navigation }) => {
    const account = useAccount();
    const { user } = useProfile();
    const { showToast } = useOverlay();
    const withErrorToast = useErrorToast();
    const { control, handleSubmit, formState, getValues, setValue, trigger } = useForm({
        resolver: zodResolver(createLeaveSchema(useRecords("leaveRequests"))),
        defaultValues: { type: "CASUAL", from: "", to: "", reason: "" },
    });
    const disableGuard = useUnsavedChangesGuard(formState.isDirty);
    const [from, to] = useWatch({ control, name: ["from", "to"] });

    // The last day follows the first, and the range is checked as soon as it changes.
    useEffect(() => {
        if (from && getValues("to") < from) {
            setValue("to", from);
        } else if (from) {
            trigger("to");
        }
    }, [from, to, getValues, setValue, trigger]);

    const submitRequest = handleSubmit(
        withErrorToast(async values => {
            await requestLeave(account, values);
            showToast("Leave requested");
            disableGuard();
            navigation.goBack();
        }),
    );

    return (
        <Screen
            title="Request leave"
            subtitle={`Goes to ${user.supervisorName ?? "an administrator"}`}
            banner={<OfflineBanner />}
            footer={<Button label="Send request" onPress={submitRequest} />}
        >
            <Card>
                <ChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
                <DateField control={control} name="from" label="First day" />
                <DateField
                    control={control}
                    name="to"
                    label="Last day"
                    minimumDate={from || undefined}
                    hint={from && to >= from && formatCount(countDays(from, to), "day")}
                />
                <TextField
                    control={control}
                    name="reason"
                    label="Reason"
                    isMultiline
                    maxLength={MAX_REASON_LENGTH}
                />
            </Card>
        </Screen>
    );
};

export default LeaveFormScreen;
