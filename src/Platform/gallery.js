import { launchImageLibrary } from "react-native-image-picker";

export const gallery = {
    async pickPhotos(limit) {
        const response = await launchImageLibrary({ mediaType: "photo", selectionLimit: limit });
        if (response.errorCode) {
            throw new Error(
                `launchImageLibrary failed: errorCode=${response.errorCode} ${response.errorMessage}`,
            );
        }
        // The fallback picker on older Android versions ignores `selectionLimit`.
        return (response.assets ?? []).slice(0, limit).map(({ uri }) => ({ uri }));
    },
};
