import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { useAccount } from "../Stores/ServicesContext";
import { useIsOnline } from "../Stores/useSyncStatus";

/** Refetches a query that failed for lack of a connection as soon as the server answers again. */
const useRefetchOnReconnect = query => {
    const isOnline = useIsOnline();
    const refetchIfFailed = useEffectEvent(() => {
        if (query.error?.code === "network_error" && !query.isFetching) {
            query.refetch();
        }
    });
    useEffect(() => {
        if (isOnline) {
            refetchIfFailed();
        }
    }, [isOnline]);
};

/**
 * react-query clears the error of a query without data whenever it refetches, so each poll or
 * reconnect would swap Retry for the skeleton. Returns `query` with that error retained, until the
 * refetch settles or the user retries.
 */
const useRetainedError = query => {
    const [failure, setFailure] = useState(null);
    if (query.data !== undefined) {
        return query;
    }
    const { error, errorUpdatedAt } = query;
    if (error !== null && error !== failure?.error) {
        setFailure({ error, errorUpdatedAt, isRetried: false });
    }
    const isRetained = errorUpdatedAt === failure?.errorUpdatedAt && !failure.isRetried;
    const refetch = () => {
        setFailure({ ...failure, isRetried: true });
        return query.refetch();
    };
    return { ...query, error: isRetained ? failure.error : error, refetch };
};

/** Reads `GET path` under the key `[path, params]`, and again whenever its screen regains focus. */
export const useApiQuery = (path, params = {}, options = {}) => {
    const { api } = useAccount();
    const query = useQuery({
        queryKey: [path, params],
        queryFn: () => api.get(path, params),
        subscribed: useIsFocused(),
        ...options,
    });
    useRefetchOnReconnect(query);
    return useRetainedError(query);
};

const flattenPages = ({ pages }) => pages.flatMap(page => page.items);

/** Like `useApiQuery`, for `{items, nextCursor}`. `data` is all loaded items; `loadMore` adds a page. */
export const usePagedQuery = (path, params = {}, options = {}) => {
    const { api } = useAccount();
    const query = useInfiniteQuery({
        queryKey: [path, params, "pages"],
        queryFn: ({ pageParam }) => api.get(path, { ...params, cursor: pageParam }),
        initialPageParam: undefined,
        getNextPageParam: page => page.nextCursor,
        select: flattenPages,
        subscribed: useIsFocused(),
        ...options,
    });
    useRefetchOnReconnect(query);
    const loadMore = () => {
        if (query.hasNextPage && !query.isFetching) {
            query.fetchNextPage();
        }
    };
    return { ...useRetainedError(query), loadMore };
};

/**
 * Returns `sendWrite(request)` for online-only writes, where `request(api)` returns the promise of
 * the reply. Success refreshes the queries and the synced cache.
 */
export const useApiWrite = () => {
    const { api, sync } = useAccount();
    const queryClient = useQueryClient();

    return async request => {
        const reply = await request(api);
        queryClient.invalidateQueries();
        sync.synchronize();
        return reply;
    };
};
