import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, sizes, spacing } from "../../Config/theme";
import Touchable from "../Touchable";
import FullPhoto from "./FullPhoto";
import PhotoModal from "./PhotoModal";
import Thumbnail from "./Thumbnail";

const SELECTION_BORDER_WIDTH = 3;

const PhotoViewer = ({ urls, initialIndex, onClose }) => {
    const [selectedIndex, setSelectedIndex] = useState(initialIndex);
    const title = `Photo ${selectedIndex + 1} of ${urls.length}`;

    const selector = (
        <View role="tablist" style={styles.selector}>
            {urls.map((url, index) => (
                <Touchable
                    key={url}
                    role="tab"
                    label={`Photo ${index + 1}`}
                    aria-selected={index === selectedIndex}
                    onPress={() => setSelectedIndex(index)}
                    style={[styles.option, index === selectedIndex && styles.selectedOption]}
                >
                    <Thumbnail url={url} style={styles.thumbnail} />
                </Touchable>
            ))}
        </View>
    );

    return (
        <PhotoModal title={title} onClose={onClose} footer={urls.length > 1 && selector}>
            <FullPhoto key={selectedIndex} url={urls[selectedIndex]} label={title} />
        </PhotoModal>
    );
};

const styles = StyleSheet.create({
    selector: { flexDirection: "row", justifyContent: "center", gap: spacing.sm },
    option: {
        borderRadius: radius.control + SELECTION_BORDER_WIDTH,
        borderWidth: SELECTION_BORDER_WIDTH,
        borderColor: colors.transparent,
    },
    selectedOption: { borderColor: colors.onPrimary },
    thumbnail: { width: sizes.touchTarget + spacing.sm },
});

export default PhotoViewer;
