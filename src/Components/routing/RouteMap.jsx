import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../Config/theme";
import { hasCoordinates } from "../../Domain/geo";
import { usePlatform } from "../../Stores/PlatformContext";

const MAP_HEIGHT = 190;

/** Draws the numbered `stops` and the line from `start` through them; nothing without a map. */
const RouteMap = ({ start = null, stops }) => {
    const { MapView } = usePlatform();
    const markers = stops
        .map(({ id, name, lat, lng }, index) => ({
            id,
            lat,
            lng,
            kind: "visit",
            label: String(index + 1),
            color: colors.primary,
            title: name,
        }))
        .filter(hasCoordinates);
    if (!MapView || markers.length === 0) {
        return null;
    }
    const startMarkers = start
        ? [
              {
                  ...start,
                  id: "start",
                  kind: "person",
                  label: "You",
                  color: colors.success,
                  title: "You",
              },
          ]
        : [];
    const allMarkers = [...startMarkers, ...markers];

    return (
        <View style={styles.frame}>
            <MapView
                markers={allMarkers}
                route={allMarkers.map(({ lat, lng }) => ({ lat, lng }))}
                fitKey={markers.map(({ id }) => id).join()}
                isInteractive={false}
                style={styles.map}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { height: MAP_HEIGHT, overflow: "hidden", borderRadius: radius.card },
    map: { flex: 1 },
});

export default RouteMap;
