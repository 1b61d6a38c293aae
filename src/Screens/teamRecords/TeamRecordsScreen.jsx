import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTeamRecords } from "../../Api/fieldRecords";
import CardList from "../../Components/CardList";
import EmptyState from "../../Components/EmptyState";
import FilterChips from "../../Components/FilterChips";
import HeaderChip from "../../Components/HeaderChip";
import OfflineBanner from "../../Components/OfflineBanner";
import OrderRow from "../../Components/orders/OrderRow";
import PageFooter from "../../Components/PageFooter";
import QueryState from "../../Components/QueryState";
import RecordRow from "../../Components/records/RecordRow";
import {
    COACHING_CALL,
    COMPETITOR_RECORD,
    FEEDBACK,
    PROMOTION,
} from "../../Components/records/recordTypes";
import Screen from "../../Components/Screen";
import { formatDate, joinDetails } from "../../Config/formatters";
import { spacing } from "../../Config/theme";
import MissingReportsCard from "./MissingReportsCard";
import TeamRecordFilters from "./TeamRecordFilters";
import TeamReportRow from "./TeamReportRow";

const createRecordSection = (type, label) => ({
    value: type.kind,
    label,
    icon: type.icon,
    emptyTitle: type.emptyTitle,
    renderRow: ({ item }) => <RecordRow type={type} record={item} isAuthorShown />,
});

/** `value` is the record's key in WRITE_KINDS, and the route's `kind` parameter. */
const SECTIONS = [
    {
        value: "report",
        label: "Reports",
        icon: "clipboard",
        emptyTitle: "No day reports yet",
        renderRow: ({ item }) => <TeamReportRow report={item} />,
    },
    {
        value: "order",
        label: "Orders",
        icon: "shopping-bag",
        emptyTitle: "No orders yet",
        renderRow: ({ item }) => (
            <OrderRow
                order={item}
                title={item.customerName}
                subtitle={joinDetails(formatDate(item.date), item.userName)}
            />
        ),
    },
    createRecordSection(FEEDBACK, "Feedback"),
    createRecordSection(COMPETITOR_RECORD, "Competitors"),
    createRecordSection(PROMOTION, "Promotions"),
    createRecordSection(COACHING_CALL, "Coaching"),
];

const TeamRecordsScreen = ({ route }) => {
    const { kind: initialKind = "report", ...initialFilters } = route.params ?? {};
    const [kind, setKind] = useState(initialKind);
    const [filters, setFilters] = useState(initialFilters);
    const queryClient = useQueryClient();
    const query = useTeamRecords(kind, filters);
    const section = SECTIONS.find(({ value }) => value === kind);
    const hasFilters = Boolean(filters.userId || filters.date);
    const clearFilters = () => setFilters({});

    const emptyState = hasFilters ? (
        <EmptyState
            icon="filter"
            title="Nothing matches these filters"
            action={{
                label: "Show everything",
                variant: "outline",
                onPress: clearFilters,
            }}
        />
    ) : (
        <EmptyState
            icon={section.icon}
            title={section.emptyTitle}
            message="What your team sends from the field appears here."
        />
    );

    return (
        <Screen
            title="Team records"
            right={
                hasFilters && (
                    <HeaderChip
                        icon="x"
                        label="Clear"
                        accessibilityLabel="Clear filters"
                        onPress={clearFilters}
                    />
                )
            }
            isScrollable={false}
            banner={<OfflineBanner query={query} />}
        >
            <View style={styles.filters}>
                <FilterChips
                    label="Kind of record"
                    options={SECTIONS}
                    value={kind}
                    onChange={setKind}
                />
                <TeamRecordFilters filters={filters} onChange={setFilters} />
            </View>
            <QueryState query={query} isPadded>
                {records => (
                    <CardList
                        // Other filters make another list, which starts at its first row.
                        key={[kind, filters.userId, filters.date].join()}
                        data={records}
                        renderItem={section.renderRow}
                        header={kind === "report" && <MissingReportsCard filters={filters} />}
                        footer={<PageFooter query={query} />}
                        empty={emptyState}
                        onRefresh={() => queryClient.refetchQueries({ type: "active" })}
                        onEndReached={query.loadMore}
                    />
                )}
            </QueryState>
        </Screen>
    );
};

const styles = StyleSheet.create({
    filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});

export default TeamRecordsScreen;
