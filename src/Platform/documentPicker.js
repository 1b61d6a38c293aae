import { errorCodes, isKnownType, pick } from "@react-native-documents/picker";
import { Platform } from "react-native";

/** Android filters by MIME type, and iOS by uniform type identifier. */
const toPickerTypes = mimeTypes =>
    Platform.OS === "android"
        ? mimeTypes
        : mimeTypes.map(value => isKnownType({ kind: "mimeType", value }).UTType).filter(Boolean);

export const documentPicker = {
    async pickDocument(mimeTypes) {
        try {
            const [{ uri, name }] = await pick({ type: toPickerTypes(mimeTypes) });
            return { uri, name };
        } catch (error) {
            if (error.code === errorCodes.OPERATION_CANCELED) {
                return null;
            }
            throw error;
        }
    },
};
