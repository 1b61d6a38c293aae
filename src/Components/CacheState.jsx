import { useAccount } from "../Stores/ServicesContext";
import { useIsCached } from "../Stores/useRecords";
import { useSyncedAt, useSyncState } from "../Stores/useSyncStatus";
import LoadState from "./LoadState";

const MissingCollection = loadStateProps => {
    const { scheduler } = useAccount();
    const { error } = useSyncState();
    const hasSynced = useSyncedAt() !== null;

    return (
        <LoadState error={!hasSynced && error} onRetry={scheduler.refresh} {...loadStateProps} />
    );
};

/** Shows `children` once `collection` is on the phone; before the first sync it is not. */
const CacheState = ({ collection, children, ...loadStateProps }) =>
    useIsCached(collection) ? children : <MissingCollection {...loadStateProps} />;

export default CacheState;
