import { Image, StyleSheet, View } from "react-native";
import { radius, tones } from "../../Config/theme";
import Icon from "../Icon";
import usePhotoUri from "./usePhotoUri";

/** A square crop of the photo at `url`. `style` sets its width. */
const Thumbnail = ({ url, style }) => {
    const { data: uri, error } = usePhotoUri(url);

    return (
        <View aria-hidden style={[styles.frame, style]}>
            {uri ? (
                <Image alt="" source={{ uri }} resizeMethod="resize" style={styles.image} />
            ) : (
                <Icon name={error ? "cloud-off" : "image"} color="textSecondary" />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: {
        aspectRatio: 1,
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
        borderRadius: radius.control,
        backgroundColor: tones.neutral.tint,
    },
    image: { position: "absolute", width: "100%", height: "100%" },
});

export default Thumbnail;
