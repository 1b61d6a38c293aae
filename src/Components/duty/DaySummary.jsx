import { CACHED_DAY_COUNT } from "../../Config/constants";
import { formatDuration, formatKilometres, formatNumber } from "../../Config/formatters";
import { isSupervisor } from "../../Config/roles";
import { selectStops } from "../../Domain/beat";
import { addDays } from "../../Domain/dates";
import { selectCountedOnDate } from "../../Domain/records";
import { useBeat } from "../../Stores/useBeat";
import { useDayFigures } from "../../Stores/useFigures";
import { useToday } from "../../Stores/useNow";
import { useProfile, useRecords } from "../../Stores/useRecords";
import Banner from "../Banner";
import buildDayStats from "../buildDayStats";
import Card from "../Card";
import DetailRow from "../DetailRow";
import Divider from "../Divider";
import StatRow from "../StatRow";

const countOnDate = (records, date) => formatNumber(selectCountedOnDate(records, date).length);

const ActivitiesCard = ({ date }) => {
    const { user } = useProfile();
    const ownCoachingCalls = useRecords("coachingCalls").filter(
        ({ seIds }) => !seIds.includes(user.id),
    );

    return (
        <Card title="Activities">
            <DetailRow label="Product feedback" value={countOnDate(useRecords("feedback"), date)} />
            <DetailRow
                label="Competitor info"
                value={countOnDate(useRecords("competitorRecords"), date)}
            />
            <DetailRow label="Promotions" value={countOnDate(useRecords("promotions"), date)} />
            {isSupervisor(user) && (
                <DetailRow label="Coaching calls" value={countOnDate(ownCoachingCalls, date)} />
            )}
        </Card>
    );
};

/** The figures of the user's own `date`, from the phone's records. */
const DaySummary = ({ date }) => {
    const figures = useDayFigures(date);
    const { stops } = useBeat(date);
    const countStops = status => formatNumber(selectStops(stops, status).length);

    if (date < addDays(useToday(), -CACHED_DAY_COUNT)) {
        return <Banner message="That day's visits and orders are under Attendance." />;
    }
    return (
        <>
            <Card>
                <StatRow stats={buildDayStats({ ...figures, plannedStopCount: stops.length })} />
                <Divider />
                <DetailRow label="On duty" value={formatDuration(figures.durationMs)} />
                <DetailRow label="Travelled" value={formatKilometres(figures.distanceKm)} />
                {stops.length > 0 && (
                    <>
                        <DetailRow label="Stops skipped" value={countStops("SKIPPED")} />
                        <DetailRow label="Stops still pending" value={countStops("PENDING")} />
                    </>
                )}
            </Card>
            <ActivitiesCard date={date} />
        </>
    );
};

export default DaySummary;
