import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-chart-kit/v2";
import { Rect } from "react-native-svg";
import AppText from "../../Components/AppText";
import {
    formatDate,
    formatRoundedMoney,
    formatShortDate,
    joinDetails,
} from "../../Config/formatters";
import { colors, spacing } from "../../Config/theme";
import { parseMoney } from "../../Domain/money";

const CHART_HEIGHT = 148;
const BAR_RADIUS = 5;
/** A day without orders keeps a thin bar, so that it reads as zero and not as missing. */
const MIN_BAR_HEIGHT = 2;
const CHART_THEME = { background: colors.transparent, plotBackground: colors.transparent };
/** The chart pads its plot by these amounts when its axis labels are empty. */
const PLOT_PADDING = { top: 18, right: 14, bottom: 34, left: 10 };

const formatEmptyLabel = () => "";

/** Order value per day up to `today`. The last day is highlighted until another is tapped. */
const TrendChart = ({ trend, today }) => {
    const [width, setWidth] = useState(0);
    const [tappedDate, setTappedDate] = useState(null);
    const days = trend
        .filter(({ date }) => date <= today)
        .map(({ date, orderValue }) => ({ date, orderValue: parseMoney(orderValue) }));
    if (days.length === 0) {
        return null;
    }
    const selectedDay = days.find(({ date }) => date === tappedDate) ?? days.at(-1);
    const describeDay = ({ date, orderValue }) =>
        joinDetails(date === today ? "Today" : formatDate(date), formatRoundedMoney(orderValue));

    const renderBar = ({ bar }) => {
        const height = Math.max(bar.height, MIN_BAR_HEIGHT);
        return (
            <Rect
                x={bar.x}
                y={bar.baselineY - height}
                width={bar.width}
                height={height}
                rx={Math.min(BAR_RADIUS, bar.width / 2, height / 2)}
                fill={bar.raw.date === selectedDay.date ? colors.primary : colors.primaryMuted}
            />
        );
    };

    return (
        <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
            <View style={styles.chart}>
                {width > 0 && (
                    <BarChart
                        data={days}
                        xKey="date"
                        yKey="orderValue"
                        yDomain={[0, Math.max(1, ...days.map(({ orderValue }) => orderValue))]}
                        width={width + PLOT_PADDING.left + PLOT_PADDING.right}
                        height={CHART_HEIGHT}
                        theme={CHART_THEME}
                        barWidthRatio={0.9}
                        showHorizontalGridLines={false}
                        showXAxisLabels={false}
                        showYAxisLabels={false}
                        formatYLabel={formatEmptyLabel}
                        tooltip={false}
                        selectionAnimation={false}
                        interaction={{
                            mode: "tap",
                            onSelect: ({ raw }) => setTappedDate(raw.date),
                        }}
                        renderBar={renderBar}
                        accessibilityLabel={`Order value by day: ${days.map(describeDay).join(", ")}`}
                    />
                )}
            </View>
            <View style={styles.captions}>
                <AppText variant="caption" color="textSecondary">
                    {formatShortDate(days[0].date)}
                </AppText>
                <AppText variant="captionMedium" color="primary">
                    {describeDay(selectedDay)}
                </AppText>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    chart: {
        height: CHART_HEIGHT,
        marginTop: -PLOT_PADDING.top,
        marginLeft: -PLOT_PADDING.left,
        marginBottom: spacing.xs - PLOT_PADDING.bottom,
    },
    captions: { flexDirection: "row", justifyContent: "space-between", gap: spacing.md },
});

export default TrendChart;
