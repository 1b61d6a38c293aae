import { zodResolver } from "@hookform/resolvers/zod";
import { useMemo, useState } from "react";
import { useForm } from "react-hook-form";
import { useSaveTargets, useTeamTargets } from "../../Api/targets";
import Button from "../../Components/Button";
import OfflineBanner from "../../Components/OfflineBanner";
import QueryState from "../../Components/QueryState";
import Screen from "../../Components/Screen";
import useDiscardConfirmation from "../../Components/useDiscardConfirmation";
import useErrorToast from "../../Components/useErrorToast";
import useOverlay from "../../Components/useOverlay";
import useUnsavedChangesGuard from "../../Components/useUnsavedChangesGuard";
import { formatCount, formatMonth, formatMonthName } from "../../Config/formatters";
import { addMonths, getToday, toMonth } from "../../Domain/dates";
import {
    findChangedTargets,
    TARGETS_SCHEMA,
    toFieldValues,
    toFormValues,
} from "../../Domain/forms/targetForm";
import { useIsOnline } from "../../Stores/useSyncStatus";
import TargetList from "./TargetList";
import TargetTotalsCard from "./TargetTotalsCard";

const NO_MEMBERS = [];

const MonthTargets = ({ month, onChangeMonth }) => {
    const query = useTeamTargets(month);
    const saveTargets = useSaveTargets();
    const isOnline = useIsOnline();
    const { confirmAction, showToast } = useOverlay();
    const withErrorToast = useErrorToast();
    const members = query.data?.members ?? NO_MEMBERS;
    const { control, handleSubmit, formState, getValues, reset, setValue } = useForm({
        resolver: zodResolver(TARGETS_SCHEMA),
        values: useMemo(() => toFormValues(members), [members]),
        resetOptions: { keepDirtyValues: true },
    });
    const { isDirty } = formState;
    const previousMonthName = formatMonthName(addMonths(month, -1));
    const copyableMembers = members.filter(({ previousTarget }) => previousTarget);

    useUnsavedChangesGuard(isDirty);
    const withDiscardConfirmation = useDiscardConfirmation(
        isDirty,
        `The targets for ${formatMonthName(month)} have not been saved.`,
    );
    const shiftMonth = withDiscardConfirmation(monthCount =>
        onChangeMonth(addMonths(month, monthCount)),
    );

    const copyPreviousMonth = async () => {
        const isOverwriting = copyableMembers.some(({ userId }) =>
            Object.values(getValues(userId)).some(Boolean),
        );
        const prompt = {
            title: `Use ${previousMonthName}'s targets?`,
            message: "They replace the figures on this screen. Nothing changes until you save.",
            confirmLabel: "Replace",
            cancelLabel: "Keep these",
        };
        if (!isOverwriting || (await confirmAction(prompt))) {
            for (const { userId, previousTarget } of copyableMembers) {
                setValue(userId, toFieldValues(previousTarget), { shouldDirty: true });
            }
        }
    };

    const submitTargets = handleSubmit(
        withErrorToast(async formValues => {
            const targets = findChangedTargets({ members, month, formValues });
            if (targets.length > 0) {
                await saveTargets(targets);
            }
            reset(formValues, { keepDirtyValues: false });
            showToast(`Targets saved for ${formatCount(targets.length, "person", "people")}`);
        }),
    );

    return (
        <Screen
            title="Targets"
            subtitle={formatMonth(month)}
            actions={[
                { icon: "chevron-left", label: "Previous month", onPress: () => shiftMonth(-1) },
                { icon: "chevron-right", label: "Next month", onPress: () => shiftMonth(1) },
            ]}
            banner={<OfflineBanner query={query} />}
            onRefresh={query.refetch}
            footer={
                query.data && (
                    <Button
                        label={`Save ${formatMonthName(month)}'s targets`}
                        isDisabled={!isDirty || !isOnline}
                        onPress={submitTargets}
                    />
                )
            }
        >
            <QueryState query={query}>
                {() => (
                    <>
                        <TargetTotalsCard
                            control={control}
                            onCopyPrevious={
                                copyableMembers.length > 0 ? copyPreviousMonth : undefined
                            }
                        />
                        <TargetList
                            control={control}
                            members={members}
                            previousMonthName={previousMonthName}
                        />
                    </>
                )}
            </QueryState>
        </Screen>
    );
};

const TargetsScreen = () => {
    const [month, setMonth] = useState(() => toMonth(getToday()));
    return <MonthTargets key={month} month={month} onChangeMonth={setMonth} />;
};

export default TargetsScreen;
