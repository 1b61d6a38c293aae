import { useState } from "react";
import { usePerformance } from "../../Api/performance";
import CardList from "../../Components/CardList";
import OfflineBanner from "../../Components/OfflineBanner";
import QueryState from "../../Components/QueryState";
import Screen from "../../Components/Screen";
import SegmentedControl from "../../Components/SegmentedControl";
import EmptyTeam from "../../Components/team/EmptyTeam";
import { formatDate, formatDateRange, formatMonth } from "../../Config/formatters";
import { toOptions } from "../../Config/labels";
import { addDays } from "../../Domain/dates";
import { getPeriod } from "../../Domain/periods";
import { useToday } from "../../Stores/useNow";
import { useRecord } from "../../Stores/useRecords";
import ActivityCard from "./ActivityCard";
import AttentionCard from "./AttentionCard";
import RankingRow from "./RankingRow";
import ValueCard from "./ValueCard";

const UNIT_LABELS = { DAY: "Day", WEEK: "Week", MONTH: "Month" };
const PERIOD_FORMATTERS = { DAY: formatDate, WEEK: formatDateRange, MONTH: formatMonth };

const getUserId = member => member.userId;

const TeamPerformance = ({ performance, today, onRefresh, onSelect }) =>
    performance.members.length === 0 ? (
        <EmptyTeam />
    ) : (
        <CardList
            data={performance.members}
            keyExtractor={getUserId}
            header={
                <>
                    <ValueCard {...performance} today={today} />
                    <AttentionCard />
                </>
            }
            renderItem={({ item }) => (
                <RankingRow member={item} onPress={() => onSelect(item.userId)} />
            )}
            footer={<ActivityCard totals={performance.totals} />}
            onRefresh={onRefresh}
        />
    );

/** The figures of the team (`isTeam`), of one member (`userId`), or else the user's own. */
const PerformanceScreen = ({ navigation, route }) => {
    const { isTeam = false, userId, ...initialSelection } = route.params ?? {};
    const today = useToday();
    const [unit, setUnit] = useState(initialSelection.unit ?? "MONTH");
    const [date, setDate] = useState(initialSelection.date ?? today);
    const { startDate, endDate } = getPeriod(unit, date);
    const query = usePerformance({ isTeam, userId, startDate, endDate });
    const memberName = useRecord("teamMembers", userId)?.name ?? query.data?.members[0]?.name;
    const personalTitle = userId ? (memberName ?? "Performance") : "My performance";
    const unitName = UNIT_LABELS[unit].toLowerCase();
    const nextPeriod = getPeriod(unit, addDays(endDate, 1));

    return (
        <Screen
            title={isTeam ? "Team performance" : personalTitle}
            subtitle={PERIOD_FORMATTERS[unit](startDate, endDate)}
            actions={[
                {
                    icon: "chevron-left",
                    label: `Previous ${unitName}`,
                    onPress: () => setDate(addDays(startDate, -1)),
                },
                {
                    icon: "chevron-right",
                    label: `Next ${unitName}`,
                    isDisabled: endDate >= today,
                    onPress: () => setDate(nextPeriod.endDate < today ? nextPeriod.endDate : today),
                },
            ]}
            header={
                <SegmentedControl
                    label="Period"
                    options={toOptions(UNIT_LABELS)}
                    value={unit}
                    onChange={setUnit}
                />
            }
            banner={<OfflineBanner query={query} />}
            isScrollable={!isTeam}
            onRefresh={query.refetch}
        >
            <QueryState query={query} skeleton="card" isPadded={isTeam}>
                {performance =>
                    isTeam ? (
                        <TeamPerformance
                            performance={performance}
                            today={today}
                            onRefresh={query.refetch}
                            onSelect={memberId =>
                                navigation.push("Performance", { userId: memberId, unit, date })
                            }
                        />
                    ) : (
                        <>
                            <ValueCard {...performance} today={today} />
                            <ActivityCard totals={performance.totals} />
                        </>
                    )
                }
            </QueryState>
        </Screen>
    );
};

export default PerformanceScreen;
