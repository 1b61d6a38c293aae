import { useIsFocused } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { MINUTE_MS, SECOND_MS } from "../Config/constants";
import { buildTeamMembers } from "../Domain/team";
import { openLiveConnection } from "../Services/team/liveConnection";
import { useAccount } from "../Stores/ServicesContext";
import { useIsInForeground } from "../Stores/useIsInForeground";
import { useNow } from "../Stores/useNow";
import { useIsOnline } from "../Stores/useSyncStatus";
import { useApiQuery } from "./useApiQuery";

/** @typedef {import("./schema").components["schemas"]["TeamLiveRead"]} TeamLive */

const LIVE_PATH = "/team/live";
const LIVE_QUERY_KEY = [LIVE_PATH, {}];
export const POLL_INTERVAL_MS = 10 * SECOND_MS;
/** A socket is silent while nothing changes, so only a request reveals a lost connection. */
const CONNECTION_CHECK_INTERVAL_MS = MINUTE_MS;

/** A slow HTTP reply can arrive after a newer socket message. */
const selectNewerView = (current, next) =>
    current && Date.parse(current.serverTime) > Date.parse(next.serverTime) ? current : next;

/** Writes the socket's messages into the live query. Returns true while the socket delivers. */
const useLiveSocket = isEnabled => {
    const account = useAccount();
    const queryClient = useQueryClient();
    const [isConnected, setIsConnected] = useState(false);

    useEffect(() => {
        if (!isEnabled) {
            return undefined;
        }
        const closeConnection = openLiveConnection({
            account,
            path: LIVE_PATH,
            renewAccess: () => queryClient.refetchQueries({ queryKey: LIVE_QUERY_KEY }),
            onMessage: view => {
                queryClient.setQueryData(LIVE_QUERY_KEY, view);
                setIsConnected(true);
            },
            onClose: () => setIsConnected(false),
        });
        return () => {
            closeConnection();
            setIsConnected(false);
        };
    }, [account, queryClient, isEnabled]);

    return isConnected;
};

/**
 * Follows the team by socket, and by polling while there is none. `query.data` is a `TeamLive`.
 * `now` is the server's clock, so that ages keep growing offline and ignore the phone's clock.
 */
export const useLiveTeam = () => {
    const isInForeground = useIsInForeground();
    const isFocused = useIsFocused();
    const isOnline = useIsOnline();
    const isLive = useLiveSocket(isInForeground && isFocused && isOnline);
    const query = useApiQuery(
        LIVE_PATH,
        {},
        {
            subscribed: isInForeground && isFocused,
            refetchInterval: isLive ? CONNECTION_CHECK_INTERVAL_MS : POLL_INTERVAL_MS,
            structuralSharing: selectNewerView,
        },
    );
    const phoneTime = useNow();
    if (!query.data) {
        return { query, isLive, members: [], now: phoneTime };
    }
    const now = Date.parse(query.data.serverTime) + phoneTime - query.dataUpdatedAt;
    return { query, isLive, members: buildTeamMembers(query.data, now), now };
};
