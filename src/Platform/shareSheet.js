import Share from "react-native-share";
import { buildFileUri } from "./filePaths";

const openShareSheet = async options => {
    await Share.open({ ...options, subject: options.title, failOnCancel: false });
};

export const shareSheet = {
    async shareFile({ area, name, mimeType, title }) {
        // The library's Android file provider exposes only the cache directory.
        if (area !== "cache") {
            throw new Error(`shareFile requires area="cache", got area="${area}"`);
        }
        await openShareSheet({ url: buildFileUri(area, name), type: mimeType, title });
    },

    shareText: ({ title, message }) => openShareSheet({ title, message }),
};
