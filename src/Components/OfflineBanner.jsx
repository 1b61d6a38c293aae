import { formatAge, joinDetails, NO_BREAK_SPACE } from "../Config/formatters";
import { useNow } from "../Stores/useNow";
import { useIsOnline, useSyncedAt, useUploadCounts } from "../Stores/useSyncStatus";
import Banner from "./Banner";

const VisibleBanner = ({ query, message, variant }) => {
    const now = useNow();
    const syncedAt = useSyncedAt();
    const updatedAt = query ? query.dataUpdatedAt : syncedAt;
    const { unsentCount } = useUploadCounts();
    const age = updatedAt && `${query ? "updated" : "synced"} ${formatAge(updatedAt, now)}`;
    const defaultMessage = joinDetails(
        "You're offline",
        age,
        unsentCount > 0 && [unsentCount, "to", "upload"].join(NO_BREAK_SPACE),
    );

    return (
        <Banner
            tone="warning"
            icon="wifi-off"
            variant={variant}
            message={message ?? defaultMessage}
        />
    );
};

/**
 * Shows while the server is unreachable, with the age of the content: that of `query` on an
 * online-only screen, otherwise that of the last sync.
 */
const OfflineBanner = ({ variant = "strip", ...bannerProps }) =>
    useIsOnline() ? null : <VisibleBanner variant={variant} {...bannerProps} />;

export default OfflineBanner;
