import { useState } from "react";
import CacheState from "../../Components/CacheState";
import Card from "../../Components/Card";
import EmptyState from "../../Components/EmptyState";
import OfflineBanner from "../../Components/OfflineBanner";
import Screen from "../../Components/Screen";
import WeekStrip from "../../Components/WeekStrip";
import { formatCount, formatDate, joinDetails } from "../../Config/formatters";
import { selectStops } from "../../Domain/beat";
import { useAccount } from "../../Stores/ServicesContext";
import { useBeat, useBeatName } from "../../Stores/useBeat";
import { useOpenVisit } from "../../Stores/useDuty";
import { useToday } from "../../Stores/useNow";
import BeatMap from "./BeatMap";
import BeatProgressCard from "./BeatProgressCard";
import StopOptionsSheet from "./StopOptionsSheet";
import StopRow from "./StopRow";

const BeatPlanScreen = ({ navigation }) => {
    const { scheduler, platform } = useAccount();
    const today = useToday();
    const [date, setDate] = useState(today);
    const [isMapVisible, setIsMapVisible] = useState(false);
    const [optionsStop, setOptionsStop] = useState(null);
    const { stops, unplannedStops } = useBeat(date);
    const beatName = useBeatName(stops);
    const openVisit = useOpenVisit();
    const isToday = date === today;
    const nextStop = isToday && !openVisit ? selectStops(stops, "PENDING")[0] : undefined;

    const renderStops = (listedStops, title) =>
        listedStops.length > 0 && (
            <Card variant="rows" title={title}>
                {listedStops.map((stop, index) => (
                    <StopRow
                        key={stop.customer.id}
                        stop={stop}
                        marker={index + 1}
                        isFirst={index === 0}
                        isLast={index === listedStops.length - 1}
                        isToday={isToday}
                        isNext={stop === nextStop}
                        onShowOptions={() => setOptionsStop(stop)}
                    />
                ))}
            </Card>
        );

    const mapAction = {
        icon: isMapVisible ? "list" : "map",
        label: isMapVisible ? "Hide map" : "Show map",
        onPress: () => setIsMapVisible(!isMapVisible),
    };

    return (
        <Screen
            title="Beat plan"
            subtitle={
                stops.length > 0
                    ? joinDetails(beatName, formatCount(stops.length, "stop"))
                    : formatDate(date)
            }
            actions={[platform.MapView && stops.length > 0 && mapAction]}
            header={<WeekStrip value={date} today={today} onChange={setDate} />}
            banner={<OfflineBanner />}
            onRefresh={scheduler.refresh}
        >
            <CacheState collection="plans">
                {stops.length > 0 ? (
                    <>
                        {isMapVisible && <BeatMap date={date} stops={stops} />}
                        <BeatProgressCard date={date} isToday={isToday} stops={stops} />
                    </>
                ) : (
                    <EmptyState
                        icon="map"
                        title={`No stops planned for ${isToday ? "today" : formatDate(date)}`}
                        message="Your head plans your beat. You can visit any of your customers without a plan."
                        action={{
                            label: "Browse customers",
                            onPress: () => navigation.navigate("Customers"),
                        }}
                    />
                )}
                {renderStops(stops)}
                {renderStops(unplannedStops, "Unplanned visits")}
            </CacheState>
            {optionsStop && (
                <StopOptionsSheet stop={optionsStop} onClose={() => setOptionsStop(null)} />
            )}
        </Screen>
    );
};

export default BeatPlanScreen;
