import { useState } from "react";
import DayTimeline from "../../Components/attendance/DayTimeline";
import Banner from "../../Components/Banner";
import Card from "../../Components/Card";
import EmptyState from "../../Components/EmptyState";
import LoadState from "../../Components/LoadState";
import OfflineBanner from "../../Components/OfflineBanner";
import Screen from "../../Components/Screen";
import WeekStrip from "../../Components/WeekStrip";
import { formatDate, formatDateRange, formatMonth, joinDetails } from "../../Config/formatters";
import { LEAVE_TYPE_LABELS } from "../../Config/labels";
import { addDays, toDate } from "../../Domain/dates";
import { usePlatform } from "../../Stores/PlatformContext";
import { useNow } from "../../Stores/useNow";
import { useRecord } from "../../Stores/useRecords";
import DayRecords from "./DayRecords";
import DaySummaryCard from "./DaySummaryCard";
import useDay from "./useDay";

const describeLeave = ({ type, from, to }) =>
    `${LEAVE_TYPE_LABELS[type]} leave, ${formatDateRange(from, to)}`;

const DayWithoutDuty = ({ day, isToday, onShowPreviousDay }) =>
    day.leave ? (
        <EmptyState icon="sun" tone="violet" title="On leave" message={describeLeave(day.leave)} />
    ) : (
        <EmptyState
            icon="calendar"
            title={isToday ? "The day hasn't been started" : `No duty on ${formatDate(day.date)}`}
            message="Hours, route and visits appear here for each day on duty."
            action={{ label: "Previous day", variant: "outline", onPress: onShowPreviousDay }}
        />
    );

const DayOnDuty = ({ day, now }) => (
    <>
        {day.leave && <Banner icon="sun" tone="violet" message={describeLeave(day.leave)} />}
        {day.sessions.length > 0 && <DaySummaryCard day={day} now={now} />}
        <Card variant="rows">
            <DayTimeline day={day} now={now} />
        </Card>
    </>
);

/** The user's own day or, with `userId`, that of a team member. */
const AttendanceScreen = ({ route }) => {
    const { userId, date: initialDate } = route.params ?? {};
    const { DatePicker } = usePlatform();
    const now = useNow();
    const today = toDate(now);
    const [date, setDate] = useState(initialDate ?? today);
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const { query, day, isOwn } = useDay(userId, date);
    const memberName = useRecord("teamMembers", userId)?.name ?? day?.userName;
    const isPhoneCopy = Boolean(day && !query.data);

    const selectDate = selectedDate => {
        setIsPickerOpen(false);
        setDate(selectedDate);
    };

    return (
        <Screen
            title={(!isOwn && memberName) || "Attendance"}
            subtitle={joinDetails(!isOwn && memberName && "Attendance", formatMonth(date))}
            actions={[
                { icon: "calendar", label: "Choose a date", onPress: () => setIsPickerOpen(true) },
            ]}
            header={<WeekStrip value={date} onChange={setDate} today={today} maximumDate={today} />}
            banner={
                <OfflineBanner
                    query={query}
                    message={isPhoneCopy ? "Offline. The route needs a connection." : undefined}
                />
            }
            onRefresh={query.refetch}
        >
            {day ? (
                <>
                    {day.sessions.length + day.visits.length > 0 ? (
                        <DayOnDuty day={day} now={now} />
                    ) : (
                        <DayWithoutDuty
                            day={day}
                            isToday={date === today}
                            onShowPreviousDay={() => setDate(addDays(date, -1))}
                        />
                    )}
                    <DayRecords day={day} />
                </>
            ) : (
                <LoadState error={query.error} onRetry={() => query.refetch()} skeleton="card" />
            )}
            {isPickerOpen && (
                <DatePicker
                    value={date}
                    maximumDate={today}
                    onSelect={selectDate}
                    onDismiss={() => setIsPickerOpen(false)}
                />
            )}
        </Screen>
    );
};

export default AttendanceScreen;
