import { useEffect, useMemo, useRef, useState } from "react";
import { Animated, PanResponder, StyleSheet, View } from "react-native";
import Touchable from "../../Components/Touchable";
import { colors, radius, shadow, spacing } from "../../Config/theme";

/** The heights at which the sheet rests, as shares of the space that it has with the map. */
export const SHEET_DETENTS = { collapsed: 0.2, half: 0.54, expanded: 0.94 };

const DRAG_THRESHOLD = 6;
const SNAP_DURATION_MS = 180;
/** A released drag is projected this far ahead, so that a flick reaches the next detent. */
const FLICK_PROJECTION_MS = 200;
const HANDLE_ACTIONS = {
    collapsed: { label: "Show the list", detent: "half" },
    half: { label: "Expand the list", detent: "expanded" },
    expanded: { label: "Show the whole map", detent: "collapsed" },
};

const findNearestDetent = share =>
    Object.keys(SHEET_DETENTS).reduce((nearest, detent) =>
        Math.abs(SHEET_DETENTS[detent] - share) < Math.abs(SHEET_DETENTS[nearest] - share)
            ? detent
            : nearest,
    );

const animateHeight = (height, toValue) =>
    Animated.timing(height, {
        toValue,
        duration: SNAP_DURATION_MS,
        useNativeDriver: false,
    }).start();

/** A non-modal sheet over the map. Dragging or pressing its handle changes `detent`. */
const MapSheet = ({ availableHeight, detent, onDetentChange, children }) => {
    const restingHeight = SHEET_DETENTS[detent] * availableHeight;
    const [height] = useState(() => new Animated.Value(restingHeight));
    useEffect(() => animateHeight(height, restingHeight), [height, restingHeight]);

    // The handle follows the pointer, so a drag can also end as a press on it.
    const isDraggingRef = useRef(false);
    const { panHandlers } = useMemo(() => {
        const finishDrag = (_, { dy, vy }) => {
            const projectedHeight = restingHeight - dy - vy * FLICK_PROJECTION_MS;
            const nearestDetent = findNearestDetent(projectedHeight / availableHeight);
            animateHeight(height, SHEET_DETENTS[nearestDetent] * availableHeight);
            onDetentChange(nearestDetent);
            setTimeout(() => {
                isDraggingRef.current = false;
            });
        };
        return PanResponder.create({
            onMoveShouldSetPanResponderCapture: (_, { dy }) => Math.abs(dy) > DRAG_THRESHOLD,
            onPanResponderGrant: () => {
                isDraggingRef.current = true;
            },
            onPanResponderMove: (_, { dy }) => height.setValue(restingHeight - dy),
            onPanResponderRelease: finishDrag,
            onPanResponderTerminate: finishDrag,
        });
    }, [availableHeight, height, restingHeight, onDetentChange]);
    const handleAction = HANDLE_ACTIONS[detent];

    return (
        <Animated.View style={[styles.sheet, { height }]}>
            <View {...panHandlers}>
                <Touchable
                    label={handleAction.label}
                    hitSlop={spacing.md}
                    onPress={() => !isDraggingRef.current && onDetentChange(handleAction.detent)}
                    style={styles.handleArea}
                >
                    <View style={styles.handle} />
                </Touchable>
            </View>
            {children}
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    sheet: {
        position: "absolute",
        left: 0,
        right: 0,
        bottom: 0,
        minHeight: spacing.xxl,
        maxHeight: "100%",
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
        backgroundColor: colors.surface,
        ...shadow.footer,
    },
    handleArea: { alignItems: "center", paddingVertical: spacing.md },
    handle: {
        width: 40,
        height: spacing.xs,
        borderRadius: radius.pill,
        backgroundColor: colors.borderStrong,
    },
});

export default MapSheet;
