import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ProgressBar from "../../Components/ProgressBar";
import ShortenRouteSheet from "../../Components/routing/ShortenRouteSheet";
import useErrorToast from "../../Components/useErrorToast";
import useOverlay from "../../Components/useOverlay";
import { formatDistance, joinDetails } from "../../Config/formatters";
import { selectStops } from "../../Domain/beat";
import { computePathLengthM } from "../../Domain/geo";
import { useAccount } from "../../Stores/ServicesContext";
import { STOP_ORDER_KEY } from "../../Stores/useBeat";
import { useLastPing } from "../../Stores/useDuty";

const MIN_REORDERABLE_STOP_COUNT = 2;

const BeatProgressCard = ({ date, isToday, stops }) => {
    const { drafts, positionSource } = useAccount();
    const { showToast } = useOverlay();
    const withErrorToast = useErrorToast();
    const lastPing = useLastPing();
    const [routeRequest, setRouteRequest] = useState(null);
    // The position can arrive after the user has opened another screen.
    const isFocused = useIsFocused();

    const visitedCount = selectStops(stops, "VISITED").length;
    const pendingCustomers = selectStops(stops, "PENDING").map(({ customer }) => customer);
    const remainingM = computePathLengthM([isToday ? lastPing : null, ...pendingCustomers]);

    const openRouteSheet = async () => {
        const start = lastPing && (await positionSource.findPosition());
        setRouteRequest({ start, stops: pendingCustomers });
    };

    const applyRoute = withErrorToast(async orderedCustomers => {
        const doneCustomers = stops
            .filter(({ status }) => status !== "PENDING")
            .map(({ customer }) => customer);
        const customerIds = [...doneCustomers, ...orderedCustomers].map(({ id }) => id);
        await drafts.save(STOP_ORDER_KEY, { date, customerIds });
        setRouteRequest(null);
        showToast("Stops reordered");
    });

    return (
        <Card
            title={`${visitedCount} of ${stops.length} visited`}
            trailing={joinDetails(
                pendingCustomers.length > 0 && `${pendingCustomers.length} pending`,
                remainingM > 0 && formatDistance(remainingM),
            )}
        >
            <ProgressBar
                label="Stops visited"
                tone="success"
                percent={(visitedCount * 100) / stops.length}
            />
            {isToday && pendingCustomers.length >= MIN_REORDERABLE_STOP_COUNT && (
                <Button
                    isCompact
                    variant="tint"
                    icon="zap"
                    label="Shorten route"
                    onPress={openRouteSheet}
                />
            )}
            {routeRequest && (
                <ShortenRouteSheet
                    isVisible={isFocused}
                    {...routeRequest}
                    onApply={applyRoute}
                    onClose={() => setRouteRequest(null)}
                />
            )}
        </Card>
    );
};

export default BeatProgressCard;
