import { useEffect, useState } from "react";
import { isFresh } from "../../Services/tracking/positionSource";
import { useAccount } from "../../Stores/ServicesContext";

const selectFreshPosition = position => (isFresh(position) ? position : null);

/** Follows the phone's position while the calling screen is mounted. Null until there is one. */
const useWatchedPosition = () => {
    const { positionSource } = useAccount();
    const [position, setPosition] = useState(() =>
        selectFreshPosition(positionSource.store.getState().position),
    );

    useEffect(
        () =>
            positionSource.subscribe({
                onPosition: next => setPosition(selectFreshPosition(next)),
            }),
        [positionSource],
    );
    return position;
};

export default useWatchedPosition;
