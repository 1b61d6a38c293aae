import { ActivityIndicator, Image, ScrollView, StyleSheet, View } from "react-native";
import { getErrorMessage } from "../../Config/errorMessages";
import { colors, spacing } from "../../Config/theme";
import AppText from "../AppText";
import Button from "../Button";
import Icon from "../Icon";
import usePhotoUri from "./usePhotoUri";

const MAX_ZOOM_SCALE = 4;

/** The whole photo at `url`, fitted into a `PhotoModal`. */
const FullPhoto = ({ url, label }) => {
    const { data: uri, error, refetch } = usePhotoUri(url);

    if (uri) {
        return (
            <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.fill}>
                <Image
                    accessible
                    aria-label={label}
                    source={{ uri }}
                    resizeMode="contain"
                    style={styles.fill}
                />
            </ScrollView>
        );
    }
    return (
        <View style={styles.status}>
            {error ? (
                <>
                    <Icon name="cloud-off" size="large" color="onPrimary" />
                    <AppText color="onPrimary" align="center">
                        {getErrorMessage(error)}
                    </AppText>
                    <Button label="Retry" variant="tint" onPress={() => refetch()} />
                </>
            ) : (
                <ActivityIndicator aria-label="Loading photo" color={colors.onPrimary} />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    status: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.lg,
        padding: spacing.xl,
    },
});

export default FullPhoto;
