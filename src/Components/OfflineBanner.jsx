import { formatAge } from "../Config/formatters";
import { useNow } from "../Stores/useNow";
import { useIsOnline, useSyncedAt } from "../Stores/useSyncStatus";
import Banner from "./Banner";

const VisibleBanner = ({ query, message, variant }) => {
    const now = useNow();
    const syncedAt = useSyncedAt();
    const updatedAt = query ? query.dataUpdatedAt : syncedAt;
    const age = updatedAt ? formatAge(updatedAt, now) : null;
    const defaultMessage = query
        ? ["You're offline.", age && `Last updated ${age}.`]
        : [
              age ? `Offline, synced ${age}.` : "You're offline.",
              "Your work is saved on this phone.",
          ];

    return (
        <Banner
            tone="warning"
            icon="wifi-off"
            variant={variant}
            message={message ?? defaultMessage.filter(Boolean).join(" ")}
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
