import { useEffect, useState } from "react";
import { isFresh } from "../../Services/tracking/positionSource";
import { useAccount } from "../../Stores/ServicesContext";
import { useIsInForeground } from "../../Stores/useIsInForeground";

const selectFreshPosition = position => (isFresh(position) ? position : null);

/** Follows the phone's position while the app is in the foreground. Null until there is one. */
const useWatchedPosition = () => {
    const { positionSource } = useAccount();
    const isInForeground = useIsInForeground();
    const [position, setPosition] = useState(() =>
        selectFreshPosition(positionSource.store.getState().position),
    );

    // On iOS a watcher keeps GPS and the process running in the background, even off duty.
    useEffect(() => {
        if (!isInForeground) {
            return undefined;
        }
        const unsubscribe = positionSource.subscribe({
            onPosition: next => setPosition(selectFreshPosition(next)),
        });
        return () => {
            unsubscribe();
            setPosition(null);
        };
    }, [positionSource, isInForeground]);
    return position;
};

export default useWatchedPosition;
