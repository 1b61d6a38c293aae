import { useState } from "react";
import { useMissingReports } from "../../Api/fieldRecords";
import AppText from "../../Components/AppText";
import Banner from "../../Components/Banner";
import Card from "../../Components/Card";
import Skeleton from "../../Components/Skeleton";
import { formatCount, formatDate } from "../../Config/formatters";
import { useToday } from "../../Stores/useNow";

const COLLAPSED_NAME_COUNT = 8;

/** Names who has filed no report for the date in `filters`, or for today without one. */
const MissingReportsCard = ({ filters }) => {
    const today = useToday();
    const date = filters.date ?? today;
    const query = useMissingReports({ userId: filters.userId, date });
    const [isExpanded, setIsExpanded] = useState(false);
    const dateText = date === today ? "today" : formatDate(date);

    if (!query.data) {
        return query.error ? (
            <Banner
                tone="warning"
                message="Couldn't check for missing reports."
                action={{ label: "Retry", onPress: () => query.refetch() }}
            />
        ) : (
            <Skeleton count={1} />
        );
    }
    const names = query.data.items.map(({ userName }) => userName);
    if (names.length === 0) {
        return <Banner tone="success" message={`No report is missing for ${dateText}.`} />;
    }
    const isCollapsed = !isExpanded && names.length > COLLAPSED_NAME_COUNT;
    return (
        <Card
            title={`${formatCount(names.length, "report")} not filed for ${dateText}`}
            action={isCollapsed && { label: "Show all", onPress: () => setIsExpanded(true) }}
        >
            <AppText color="textSecondary">
                {isCollapsed
                    ? `${names.slice(0, COLLAPSED_NAME_COUNT).join(", ")}…`
                    : names.join(", ")}
            </AppText>
        </Card>
    );
};

export default MissingReportsCard;
