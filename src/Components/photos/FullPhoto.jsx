import { ActivityIndicator, StyleSheet, View } from "react-native";
import { getErrorMessage } from "../../Config/errorMessages";
import { colors, spacing } from "../../Config/theme";
import AppText from "../AppText";
import Button from "../Button";
import Icon from "../Icon";
import usePhotoUri from "./usePhotoUri";
import ZoomableImage from "./ZoomableImage";

/** The whole photo at `url`, fitted into a `PhotoModal`. */
const FullPhoto = ({ url, label }) => {
    const { data: uri, error, refetch } = usePhotoUri(url);

    if (uri) {
        return <ZoomableImage uri={uri} label={label} />;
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
    status: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.lg,
        padding: spacing.xl,
    },
});

export default FullPhoto;
