import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, sizes, spacing } from "../../Config/theme";
import { MAX_PHOTO_COUNT } from "../../Domain/forms/fieldRecordForms";
import Icon from "../Icon";
import Touchable from "../Touchable";
import PhotoViewer from "./PhotoViewer";
import Thumbnail from "./Thumbnail";

/** A row of thumbnails that open full screen. With `onRemove(url)` each has a remove button. */
const PhotoGrid = ({ urls, onRemove }) => {
    const [openIndex, setOpenIndex] = useState(null);
    // A form keeps its free cells, so that thumbnails do not change size as photos are added.
    const cellCount = onRemove ? MAX_PHOTO_COUNT : urls.length;

    const renderPhoto = (url, index) => (
        <>
            <Touchable label={`Open photo ${index + 1}`} onPress={() => setOpenIndex(index)}>
                <Thumbnail url={url} style={cellCount === 1 && styles.wideThumbnail} />
            </Touchable>
            {onRemove && (
                <Touchable
                    label={`Remove photo ${index + 1}`}
                    onPress={() => onRemove(url)}
                    style={styles.removeTarget}
                >
                    <View style={styles.removeBadge}>
                        <Icon name="x" size="small" color="onPrimary" />
                    </View>
                </Touchable>
            )}
        </>
    );

    return (
        <>
            <View style={styles.row}>
                {Array.from({ length: cellCount }, (_, index) => (
                    <View key={urls[index] ?? index} style={styles.cell}>
                        {urls[index] ? renderPhoto(urls[index], index) : null}
                    </View>
                ))}
            </View>
            {openIndex !== null && (
                <PhotoViewer
                    urls={urls}
                    initialIndex={openIndex}
                    onClose={() => setOpenIndex(null)}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.sm },
    cell: { flex: 1 },
    wideThumbnail: { aspectRatio: 4 / 3 },
    removeTarget: {
        position: "absolute",
        top: 0,
        right: 0,
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: "flex-end",
        padding: spacing.xs,
    },
    removeBadge: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.text },
});

export default PhotoGrid;
