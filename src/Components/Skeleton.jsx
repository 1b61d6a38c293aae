import { useEffect, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { colors, radius, sizes, spacing } from "../Config/theme";
import Card from "./Card";

const PULSE_DURATION_MS = 1400;
const DEFAULT_COUNTS = { list: 6, card: 2 };

const Line = ({ width, isTall }) => (
    <View style={[styles.line, isTall && styles.tall, { width }]} />
);

const RowShape = () => (
    <View style={styles.row}>
        <View style={styles.badge} />
        <View style={styles.lines}>
            <Line width="70%" />
            <Line width="45%" />
        </View>
    </View>
);

const CardShape = () => (
    <Card>
        <Line width="35%" />
        <Line width="55%" isTall />
        <Line width="100%" />
        <Line width="80%" />
    </Card>
);

/** The loading placeholder: `count` rows in one card ("list") or `count` cards ("card"). */
const Skeleton = ({ variant = "list", count = DEFAULT_COUNTS[variant] }) => {
    const [phase] = useState(() => new Animated.Value(0));

    useEffect(() => {
        const animation = Animated.loop(
            Animated.timing(phase, {
                toValue: 1,
                duration: PULSE_DURATION_MS,
                useNativeDriver: true,
            }),
        );
        animation.start();
        return () => animation.stop();
    }, [phase]);

    const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.55, 1] });
    const Shape = variant === "list" ? RowShape : CardShape;
    const shapes = Array.from({ length: count }, (_, index) => <Shape key={index} />);

    return (
        <Animated.View
            accessible
            role="progressbar"
            aria-label="Loading"
            style={[styles.container, { opacity }]}
        >
            {variant === "list" ? <Card variant="list">{shapes}</Card> : shapes}
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    container: { gap: spacing.md },
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        paddingVertical: spacing.md,
    },
    badge: {
        width: sizes.badge,
        height: sizes.badge,
        borderRadius: radius.control,
        backgroundColor: colors.border,
    },
    lines: { flex: 1, gap: spacing.sm },
    line: { height: spacing.md, borderRadius: radius.pill, backgroundColor: colors.border },
    tall: { height: spacing.xl },
});

export default Skeleton;
