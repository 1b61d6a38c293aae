import { useMemo } from "react";
import Button from "../../Components/Button";
import CacheState from "../../Components/CacheState";
import Card from "../../Components/Card";
import CardList from "../../Components/CardList";
import EmptyState from "../../Components/EmptyState";
import ListRow from "../../Components/ListRow";
import OfflineBanner from "../../Components/OfflineBanner";
import Screen from "../../Components/Screen";
import SectionTitle from "../../Components/SectionTitle";
import { formatCount, formatDate } from "../../Config/formatters";
import { describeReport } from "../../Config/labels";
import { findUnreportedDates } from "../../Domain/dayReports";
import { sortNewestFirst } from "../../Domain/records";
import { useAccount } from "../../Stores/ServicesContext";
import { useToday } from "../../Stores/useNow";
import { useRecords } from "../../Stores/useRecords";
import ReportStatusChip from "./ReportStatusChip";

const REPORT_ICONS = {
    EOD: { icon: "clipboard", tone: "primary" },
    NON_VISIT: { icon: "briefcase", tone: "violet" },
};

const UnreportedDates = ({ dates, onSelect }) => (
    <Card variant="list" title="Still to send">
        {dates.map(date => (
            <ListRow
                key={date}
                icon="alert-circle"
                tone="warning"
                title={formatDate(date)}
                subtitle="Worked, no report"
                action={
                    <Button
                        isCompact
                        variant="tint"
                        label="Write"
                        accessibilityLabel={`Write the report for ${formatDate(date)}`}
                        onPress={() => onSelect(date)}
                    />
                }
            />
        ))}
    </Card>
);

const ReportListScreen = ({ navigation }) => {
    const { scheduler } = useAccount();
    const reports = useRecords("reports");
    const sortedReports = useMemo(
        () => sortNewestFirst(sortNewestFirst(reports, "submittedAt"), "date"),
        [reports],
    );
    const unreportedDates = findUnreportedDates({
        today: useToday(),
        dutySessions: useRecords("dutySessions"),
        visits: useRecords("visits"),
        reports,
    });

    const renderReport = ({ item: report }) => (
        <ListRow
            {...REPORT_ICONS[report.kind]}
            title={formatDate(report.date)}
            subtitle={describeReport(report)}
            trailing={<ReportStatusChip report={report} />}
            onPress={() => navigation.navigate("ReportDetail", { report })}
        />
    );

    const listHeader = (
        <>
            {unreportedDates.length > 0 && (
                <UnreportedDates
                    dates={unreportedDates}
                    onSelect={date => navigation.navigate("EndOfDay", { date })}
                />
            )}
            {reports.length > 0 && (
                <SectionTitle
                    title="Last two months"
                    trailing={formatCount(reports.length, "report")}
                />
            )}
        </>
    );

    return (
        <Screen
            title="Day reports"
            isScrollable={false}
            banner={<OfflineBanner />}
            footer={
                <Button
                    icon="plus"
                    label="Report a day without visits"
                    onPress={() => navigation.navigate("NonVisitReport")}
                />
            }
        >
            <CacheState collection="reports" isPadded>
                <CardList
                    data={sortedReports}
                    renderItem={renderReport}
                    onRefresh={scheduler.refresh}
                    header={listHeader}
                    empty={
                        <EmptyState
                            icon="clipboard"
                            title="No reports yet"
                            message="End day on Home sends the day's report. Report a day without visits below."
                        />
                    }
                />
            </CacheState>
        </Screen>
    );
};

export default ReportListScreen;
