import { useState } from "react";
import { View } from "react-native";
import { formatDistance, formatKilometres } from "../../Config/formatters";
import { computeDistanceM, computePathLengthM, hasCoordinates } from "../../Domain/geo";
import { shortenRoute } from "../../Domain/shortenRoute";
import AppText from "../AppText";
import BottomSheet from "../BottomSheet";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import EmptyState from "../EmptyState";
import StatRow from "../StatRow";
import TimelineRow from "../TimelineRow";
import RouteMap from "./RouteMap";

const TITLE = "Shorten route";
// A smaller saving would be shown as "0.0 km".
const MIN_SAVED_DISTANCE_M = 50;

const formatMetres = distanceM => formatKilometres(distanceM / 1000);

const describeLeg = (previousPoint, stop) => {
    if (!hasCoordinates(stop)) {
        return "No map pin, so it goes last";
    }
    return previousPoint
        ? `After ${formatDistance(computeDistanceM(previousPoint, stop))}`
        : "Start";
};

const OpenSheet = ({ start, stops, onApply, onClose }) => {
    // Computed once per opening, so that a new position cannot change the order being confirmed.
    const [proposal] = useState(() => ({ start, ...shortenRoute(start, stops) }));
    const lengthM = computePathLengthM([proposal.start, ...proposal.stops]);
    const origin = proposal.start ? "from where you are" : "from the first stop";

    if (proposal.savedDistanceM < MIN_SAVED_DISTANCE_M) {
        return (
            <BottomSheet
                title={TITLE}
                onClose={onClose}
                footer={<Button label="Done" onPress={onClose} />}
            >
                <EmptyState
                    isCompact
                    icon="check-circle"
                    tone="success"
                    title="This route is already the shortest"
                    message={`It is ${formatMetres(lengthM)} in straight lines, ${origin}.`}
                />
            </BottomSheet>
        );
    }

    const applyOrder = () => {
        onClose();
        return onApply(proposal.stops);
    };

    return (
        <BottomSheet
            title={TITLE}
            subtitle={`Straight-line distances, ${origin}`}
            onClose={onClose}
            footer={
                <ButtonRow>
                    <Button label="Keep as is" variant="outline" onPress={onClose} />
                    <Button label="Use this route" onPress={applyOrder} />
                </ButtonRow>
            }
        >
            <StatRow
                stats={[
                    {
                        label: "Saved",
                        value: formatMetres(proposal.savedDistanceM),
                        color: "success",
                    },
                    { label: "Now", value: formatMetres(lengthM + proposal.savedDistanceM) },
                    { label: "New route", value: formatMetres(lengthM) },
                ]}
            />
            <RouteMap start={proposal.start} stops={proposal.stops} />
            <View>
                <AppText variant="subheading">New route</AppText>
                {proposal.stops.map((stop, index) => (
                    <TimelineRow
                        key={stop.id}
                        marker={index + 1}
                        tone="primary"
                        title={stop.name}
                        subtitle={describeLeg(proposal.stops[index - 1] ?? proposal.start, stop)}
                        isFirst={index === 0}
                        isLast={index === proposal.stops.length - 1}
                    />
                ))}
            </View>
        </BottomSheet>
    );
};

/**
 * Proposes a shorter order of `stops` (`{id, name, lat, lng}`) from `start`, or from the first stop
 * when `start` is null. On confirmation it calls `onClose` and then `onApply(orderedStops)`.
 */
const ShortenRouteSheet = ({ isVisible, ...sheetProps }) =>
    isVisible ? <OpenSheet {...sheetProps} /> : null;

export default ShortenRouteSheet;
