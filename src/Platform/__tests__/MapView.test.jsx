import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { animateToRegion } from "react-native-maps";
import { colors } from "../../Config/theme";
import MapView from "../MapView";

jest.mock("react-native-maps", () => {
    const { useImperativeHandle } = require("react");
    const { View } = require("react-native");
    const handle = { animateToRegion: jest.fn() };
    const GoogleMap = ({ ref, ...props }) => {
        useImperativeHandle(ref, () => handle);
        return <View testID="map" {...props} />;
    };
    return {
        ...handle,
        __esModule: true,
        default: GoogleMap,
        PROVIDER_GOOGLE: "google",
        Marker: props => <View testID="marker" {...props} />,
        Polyline: props => <View testID="route" {...props} />,
    };
});

const PERSON = { id: "1", lat: 12, lng: 77, kind: "person", label: "KR", color: colors.primary };

const getProps = testId => screen.getByTestId(testId).props;
const getFittedRegion = () => animateToRegion.mock.lastCall[0];

const renderMap = (props, height = 600) => {
    render(<MapView markers={[PERSON]} {...props} />);
    fireEvent(screen.getByTestId("map"), "layout", { nativeEvent: { layout: { height } } });
    act(() => getProps("map").onMapReady());
};

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
});

test("a grey marker is a grey view, not a pinColor", () => {
    renderMap({ markers: [{ ...PERSON, color: colors.textSecondary }] });

    const disc = screen.UNSAFE_getByProps({ allowFontScaling: false }).parent;
    expect(disc).toHaveStyle({ backgroundColor: colors.textSecondary });
    expect(getProps("marker").pinColor).toBeUndefined();
});

test("a marker stops redrawing, also when it moves", () => {
    renderMap();
    act(() => jest.runOnlyPendingTimers());

    screen.rerender(<MapView markers={[{ ...PERSON, lat: 13 }]} />);

    expect(getProps("marker")).toMatchObject({
        tracksViewChanges: false,
        coordinate: { latitude: 13, longitude: 77 },
    });
});

test("a marker redraws when its colour changes", () => {
    renderMap();
    act(() => jest.runOnlyPendingTimers());

    screen.rerender(<MapView markers={[{ ...PERSON, color: colors.textSecondary }]} />);

    expect(getProps("marker").tracksViewChanges).toBe(true);
});

test("the route is a line in the primary colour", () => {
    renderMap({ route: [PERSON, { lat: 13, lng: 78 }] });

    expect(getProps("route")).toMatchObject({
        strokeColor: colors.primary,
        coordinates: [
            { latitude: 12, longitude: 77 },
            { latitude: 13, longitude: 78 },
        ],
    });
});

test("the map fits the markers and the route with a margin", () => {
    renderMap({ route: [{ lat: 14, lng: 78 }] });

    expect(getFittedRegion()).toEqual({
        latitude: 13,
        longitude: 77.5,
        latitudeDelta: 3,
        longitudeDelta: 1.5,
    });
});

test("a single fit point is shown at street level", () => {
    renderMap({ fitPoints: [{ lat: 20, lng: 70 }] });

    expect(getFittedRegion()).toMatchObject({ latitude: 20, longitude: 70, latitudeDelta: 0.005 });
});

test.each([
    ["a", 12],
    ["b", 13],
])("after a marker moves, fitKey 'a' to %p fits latitude %d", (fitKey, expected) => {
    renderMap({ fitKey: "a" });

    screen.rerender(<MapView markers={[{ ...PERSON, lat: 13 }]} fitKey={fitKey} />);

    expect(getFittedRegion().latitude).toBe(expected);
});

test("a map without height is not fitted", () => {
    renderMap({}, 0);

    expect(animateToRegion).not.toHaveBeenCalled();
});

test("a map with nothing to fit starts at initialCenter", () => {
    renderMap({ markers: [], initialCenter: { lat: 20, lng: 70 } });

    expect(getProps("map").initialRegion).toMatchObject({ latitude: 20, longitude: 70 });
});

test("pressing a marker reports its id", () => {
    const onMarkerPress = jest.fn();
    renderMap({ onMarkerPress });

    getProps("marker").onPress();

    expect(onMarkerPress).toHaveBeenCalledWith("1");
});

test("pressing the map reports the point", () => {
    const onMapPress = jest.fn();
    renderMap({ onMapPress });

    getProps("map").onPress({ nativeEvent: { coordinate: { latitude: 20, longitude: 70 } } });

    expect(onMapPress).toHaveBeenCalledWith({ lat: 20, lng: 70 });
});
