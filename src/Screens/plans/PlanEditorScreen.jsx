import { useEffect, useMemo, useState } from "react";
import { useSchedule } from "../../Api/plans";
import Button from "../../Components/Button";
import CacheState from "../../Components/CacheState";
import EmptyState from "../../Components/EmptyState";
import OfflineBanner from "../../Components/OfflineBanner";
import QueryState from "../../Components/QueryState";
import Screen from "../../Components/Screen";
import useDiscardConfirmation from "../../Components/useDiscardConfirmation";
import useUnsavedChangesGuard from "../../Components/useUnsavedChangesGuard";
import { formatDate, formatMonthName, joinDetails } from "../../Config/formatters";
import { addDays } from "../../Domain/dates";
import { usePlatform } from "../../Stores/PlatformContext";
import { useAccount } from "../../Stores/ServicesContext";
import { useToday } from "../../Stores/useNow";
import { useIsCached, useProfile, useRecords } from "../../Stores/useRecords";
import { useIsOnline } from "../../Stores/useSyncStatus";
import PlanDayPicker from "./PlanDayPicker";
import { formatPlanDay } from "./planFormats";
import PlanScopeBanner from "./PlanScopeBanner";
import PlanStops from "./PlanStops";
import PlanUserPicker from "./PlanUserPicker";
import usePlanActions from "./usePlanActions";
import usePlanDraft from "./usePlanDraft";

const PastDateNotice = ({ date, onSelectDate }) => {
    const nextWeekDate = addDays(date, 7);
    return (
        <EmptyState
            icon="lock"
            title="This date has passed"
            message="Its plan stays as it was."
            action={{
                label: `Plan ${formatDate(nextWeekDate)}`,
                onPress: () => onSelectDate(nextWeekDate),
            }}
        />
    );
};

const PlanEditor = ({ users, initialUserId }) => {
    const { DatePicker } = usePlatform();
    const { scheduler, sync } = useAccount();
    const today = useToday();
    const isOnline = useIsOnline();
    const [userId, setUserId] = useState(initialUserId ?? users[0].id);
    const [day, setDay] = useState({ kind: "WEEKLY", date: today });
    const [isPickingDate, setIsPickingDate] = useState(false);
    const query = useSchedule(userId);
    const draft = usePlanDraft(query.data, day);
    const { saveDraft, removePlan } = usePlanActions({ userId, day, draft });
    const isPast = day.kind === "DAILY" && day.date < today;

    // A stop whose customer is newer than the last sync would count as omitted.
    useEffect(() => {
        sync.synchronize();
    }, [sync]);

    useUnsavedChangesGuard(draft.isDirty);
    const withDiscardConfirmation = useDiscardConfirmation(
        draft.isDirty,
        `The plan for ${formatPlanDay(day)} has not been saved.`,
    );
    const selectUser = withDiscardConfirmation(newUserId => {
        draft.discard();
        setUserId(newUserId);
    });
    const selectDay = withDiscardConfirmation(newDay => {
        draft.discard();
        setDay(newDay);
    });
    const selectDate = date => {
        setIsPickingDate(false);
        return selectDay({ kind: "DAILY", date });
    };

    const renderPlan = ({ plans }) =>
        isPast ? (
            <PastDateNotice date={day.date} onSelectDate={selectDate} />
        ) : (
            <>
                <PlanScopeBanner
                    plans={plans}
                    day={day}
                    today={today}
                    onRemoveDailyPlan={isOnline ? removePlan : undefined}
                />
                <PlanStops draft={draft} plans={plans} day={day} />
            </>
        );

    return (
        <Screen
            title="Plans"
            subtitle={joinDetails(
                users.find(({ id }) => id === userId)?.name,
                formatMonthName(day.date),
            )}
            actions={[
                { icon: "calendar", label: "Choose a date", onPress: () => setIsPickingDate(true) },
            ]}
            header={<PlanDayPicker day={day} today={today} onChange={selectDay} />}
            banner={<OfflineBanner query={query} />}
            onRefresh={() => Promise.all([query.refetch(), scheduler.refresh()])}
            footer={
                !isPast &&
                (draft.isDirty || draft.omittedCount > 0) && (
                    <Button
                        label={`Save for ${formatPlanDay(day)}`}
                        isDisabled={!isOnline}
                        onPress={saveDraft}
                    />
                )
            }
        >
            <PlanUserPicker users={users} value={userId} onChange={selectUser} />
            <QueryState query={query}>{renderPlan}</QueryState>
            {isPickingDate && (
                <DatePicker
                    value={day.date < today ? today : day.date}
                    minimumDate={today}
                    onSelect={selectDate}
                    onDismiss={() => setIsPickingDate(false)}
                />
            )}
        </Screen>
    );
};

/** Waits for the first sync: without the synced customers, every stop would count as omitted. */
const PlanEditorScreen = ({ route }) => {
    const { user } = useProfile();
    const teamMembers = useRecords("teamMembers");
    const users = useMemo(
        () => [...teamMembers, { ...user, name: `${user.name} (you)` }],
        [teamMembers, user],
    );

    return useIsCached("customers") ? (
        <PlanEditor users={users} initialUserId={route.params?.userId} />
    ) : (
        <Screen title="Plans">
            <CacheState collection="customers" />
        </Screen>
    );
};

export default PlanEditorScreen;
