import { useState } from "react";
import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import ButtonRow from "../../Components/ButtonRow";
import Card from "../../Components/Card";
import EmptyState from "../../Components/EmptyState";
import RouteMap from "../../Components/routing/RouteMap";
import ShortenRouteSheet from "../../Components/routing/ShortenRouteSheet";
import { formatCount, formatKilometres } from "../../Config/formatters";
import { computePathLengthM, hasCoordinates } from "../../Domain/geo";
import { useRecordsById } from "../../Stores/useRecords";
import AddCustomersSheet from "./AddCustomersSheet";
import CopyPlanSheet from "./CopyPlanSheet";
import MoveStopSheet from "./MoveStopSheet";
import { formatPlanDay } from "./planFormats";
import PlanStopRow from "./PlanStopRow";

// The first stop stays first, so fewer pins allow only one order.
const MIN_REORDERABLE_PIN_COUNT = 3;

/** Lists and edits the stops of `draft`, the result of `usePlanDraft`. */
const PlanStops = ({ draft, plans, day }) => {
    const { customers, stops, omittedCount, setStops, setCustomerIds } = draft;
    const territoriesById = useRecordsById("territories");
    const [sheet, setSheet] = useState(null);
    const closeSheet = () => setSheet(null);
    const lengthKm = computePathLengthM(stops) / 1000;

    const fillButtons = (
        <ButtonRow>
            <Button
                isCompact
                variant="tint"
                icon="plus"
                label="Add"
                accessibilityLabel="Add customers"
                onPress={() => setSheet({ name: "add" })}
            />
            <Button
                isCompact
                variant="tint"
                icon="copy"
                label="Copy"
                accessibilityLabel="Copy day"
                onPress={() => setSheet({ name: "copy" })}
            />
        </ButtonRow>
    );

    const renderStop = (stop, index) => (
        <PlanStopRow
            key={stop.id}
            stop={stop}
            index={index}
            stopCount={stops.length}
            territoryName={territoriesById.get(stop.territoryId)?.name}
            onMove={() => setSheet({ name: "move", stop })}
            onRemove={() => setStops(stops.filter(other => other !== stop))}
        />
    );

    return (
        <>
            {omittedCount > 0 && (
                <Banner
                    tone="warning"
                    message={`Saving removes ${formatCount(omittedCount, "stop")} whose customer is inactive or in another territory now.`}
                />
            )}
            {stops.length === 0 ? (
                <Card>
                    <EmptyState
                        isCompact
                        icon="map"
                        title={`No stops for ${formatPlanDay(day)}`}
                        message="Add customers, or copy another day's stops."
                    />
                    {fillButtons}
                </Card>
            ) : (
                <>
                    <Card
                        title={formatCount(stops.length, "stop")}
                        trailing={`${formatKilometres(lengthKm)} in straight lines`}
                    >
                        <RouteMap stops={stops} />
                        {fillButtons}
                        {stops.filter(hasCoordinates).length >= MIN_REORDERABLE_PIN_COUNT && (
                            <Button
                                isCompact
                                variant="tint"
                                icon="zap"
                                label="Shorten route"
                                onPress={() => setSheet({ name: "shorten" })}
                            />
                        )}
                    </Card>
                    <Card variant="rows">{stops.map(renderStop)}</Card>
                </>
            )}
            {sheet?.name === "add" && (
                <AddCustomersSheet
                    customers={customers}
                    stops={stops}
                    onAdd={added => setStops([...stops, ...added])}
                    onClose={closeSheet}
                />
            )}
            {sheet?.name === "copy" && (
                <CopyPlanSheet
                    plans={plans}
                    day={day}
                    hasStops={stops.length > 0}
                    onCopy={setCustomerIds}
                    onClose={closeSheet}
                />
            )}
            {sheet?.name === "move" && (
                <MoveStopSheet
                    stops={stops}
                    stop={sheet.stop}
                    onReorder={setStops}
                    onClose={closeSheet}
                />
            )}
            <ShortenRouteSheet
                isVisible={sheet?.name === "shorten"}
                start={null}
                stops={stops}
                onApply={setStops}
                onClose={closeSheet}
            />
        </>
    );
};

export default PlanStops;
