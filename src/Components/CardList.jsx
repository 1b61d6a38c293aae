import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, shadow, spacing } from "../Config/theme";
import Divider from "./Divider";
import FilteredList from "./FilteredList";
import useFocusedInputScroll from "./useFocusedInputScroll";
import useRefreshControl from "./useRefreshControl";

const getRecordId = record => record.id;

/**
 * A virtualised list. `variant` "card" draws all rows as one white card with dividers, and
 * "separate" only spaces rows that are cards themselves.
 */
const CardList = ({
    data,
    renderItem,
    keyExtractor = getRecordId,
    variant = "card",
    header,
    footer,
    empty,
    onRefresh,
    ...listProps
}) => {
    const insets = useSafeAreaInsets();
    const refreshControl = useRefreshControl(onRefresh);
    const listRef = useRef(null);
    const viewportHandlers = useFocusedInputScroll(() => listRef.current?.getNativeScrollRef());

    const renderRow = info =>
        variant === "separate" ? (
            <View style={info.index > 0 && styles.separateRow}>{renderItem(info)}</View>
        ) : (
            <View
                style={[
                    styles.row,
                    info.index === 0 && styles.firstRow,
                    info.index === data.length - 1 && styles.lastRow,
                ]}
            >
                {info.index > 0 && <Divider />}
                {renderItem(info)}
            </View>
        );

    return (
        <FilteredList
            ref={listRef}
            tabIndex={0}
            data={data}
            renderItem={renderRow}
            keyExtractor={keyExtractor}
            ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
            ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
            ListEmptyComponent={empty}
            refreshControl={refreshControl}
            onEndReachedThreshold={0.5}
            contentContainerStyle={{
                paddingHorizontal: spacing.lg,
                paddingTop: spacing.md,
                paddingBottom: spacing.lg + insets.bottom,
            }}
            {...viewportHandlers}
            {...listProps}
        />
    );
};

const styles = StyleSheet.create({
    header: { gap: spacing.md, paddingBottom: spacing.md },
    footer: { gap: spacing.md, paddingTop: spacing.md },
    row: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
    firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    lastRow: {
        borderBottomLeftRadius: radius.card,
        borderBottomRightRadius: radius.card,
        ...shadow.listEnd,
    },
    separateRow: { paddingTop: spacing.md },
});

export default CardList;
