import { StyleSheet } from "react-native";
import { buildVisitMarkers } from "../../Components/attendance/visitMarkers";
import { describeLastUpdate } from "../../Components/team/memberStatus";
import { formatInitials, joinDetails } from "../../Config/formatters";
import { colors } from "../../Config/theme";
import { hasCoordinates } from "../../Domain/geo";
import { usePlatform } from "../../Stores/PlatformContext";
import { useRecords } from "../../Stores/useRecords";

const getMarkerColor = ({ isStale, isLocationOff }) => {
    if (isStale) {
        return colors.textSecondary;
    }
    return isLocationOff ? colors.warning : colors.primary;
};

const buildPersonMarker = (member, now) => ({
    id: member.userId,
    ...member.position,
    kind: "person",
    label: formatInitials(member.name),
    color: getMarkerColor(member),
    title: joinDetails(
        member.name,
        member.isLocationOff && "Location off",
        describeLastUpdate(member, now),
    ),
});

/** Everyone on duty, and the route and numbered visits in `day` of the member `selectedId`. */
const TeamMap = ({ members, selectedId, day, now, bottomInset, onSelect }) => {
    const { MapView } = usePlatform();
    const pinnedCustomer = useRecords("customers").find(hasCoordinates);
    const personMarkers = members
        .filter(({ position }) => position)
        .map(member => buildPersonMarker(member, now));
    const visitMarkers = day ? buildVisitMarkers(day) : [];
    const route = day?.route ?? [];
    const selectedPoints = [
        ...personMarkers.filter(({ id }) => id === selectedId),
        ...visitMarkers,
        ...route,
    ];
    const isSelectionShown = selectedPoints.length > 0;

    // The view is fitted again when its subject changes, and never because a marker has moved.
    const subjectKey = isSelectionShown ? `${selectedId}/${Boolean(day)}` : personMarkers.length;
    return (
        <MapView
            markers={[...visitMarkers, ...personMarkers]}
            route={route}
            fitKey={`${subjectKey}/${bottomInset}`}
            fitPoints={isSelectionShown ? selectedPoints : personMarkers}
            initialCenter={pinnedCustomer}
            bottomInset={bottomInset}
            onMarkerPress={markerId => {
                if (personMarkers.some(({ id }) => id === markerId)) {
                    onSelect(markerId);
                }
            }}
            style={StyleSheet.absoluteFill}
        />
    );
};

export default TeamMap;
